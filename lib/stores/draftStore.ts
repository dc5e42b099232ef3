import { create } from 'zustand';

/** Whether an open screen has unsaved changes, and so blocks its dismissal. */
export const useDraftStore = create<{ hasDraft: boolean }>(() => ({ hasDraft: false }));
