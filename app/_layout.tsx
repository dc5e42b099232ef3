export { AppRoot as default } from '@/components/root/AppRoot';
export { CrashScreen as ErrorBoundary } from '@/components/root/CrashScreen';

/** Puts the tabs under a screen that a link opens, so that Back always leads somewhere. */
export const unstable_settings = { anchor: '(tabs)' };
