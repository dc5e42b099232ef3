import type { IconName } from '@/constants/icons';

interface TabDefinition {
  routeName: string;
  title: string;
  /** Replaces `title` where that does not fit. */
  shortTitle: string;
  icon: IconName;
}

/** Feeds both the native and the JavaScript tab bar. */
export const TABS = [
  { routeName: '(map)', title: 'Map', shortTitle: 'Map', icon: 'map' },
  { routeName: 'ramps', title: 'Ramps', shortTitle: 'Ramps', icon: 'car' },
  { routeName: 'tides', title: 'Tides & Weather', shortTitle: 'Tides', icon: 'waves' },
  { routeName: 'cameras', title: 'Cameras', shortTitle: 'Cameras', icon: 'camera' },
  { routeName: 'saved', title: 'Saved', shortTitle: 'Saved', icon: 'heart' },
] as const satisfies TabDefinition[];
