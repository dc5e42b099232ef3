import type { View } from 'react-native';

/** Returns a function that appends each message to a visually hidden live region. */
export function createAnnouncer(): (message: string) => void {
  const region = document.createElement('div');
  region.role = 'log';
  region.ariaLive = 'polite';
  region.ariaLabel = 'Announcements';
  region.style.cssText = 'position:fixed;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
  document.body.append(region);
  return (message) =>
    region.append(Object.assign(document.createElement('p'), { textContent: message }));
}

export function focusView(view: View): void {
  const element = view as unknown as HTMLElement;
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.focus({ preventScroll: true });
}
