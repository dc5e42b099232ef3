import { create } from 'zustand';

export interface Toast {
  message: string;
  tone: 'success' | 'error';
  /** Keeps the toast until the user dismisses it. */
  isPersistent?: boolean;
  /** A button, such as Undo, that also dismisses the toast. */
  action?: { title: string; onPress(): void };
}

export const useToastStore = create<{ toast?: Toast }>(() => ({}));

/** Shows and announces `toast`, replacing the current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: undefined });
}
