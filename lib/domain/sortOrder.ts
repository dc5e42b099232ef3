export const SORT_OPTIONS = [
  { value: 'distance', title: 'Nearest' },
  { value: 'northToSouth', title: 'North to south' },
] as const;

/** Without a position, `distance` falls back to `northToSouth`. */
export type SortOrder = (typeof SORT_OPTIONS)[number]['value'];
