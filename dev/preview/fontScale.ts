import { TYPOGRAPHY } from '@/constants/theme';
import { Dimensions } from 'react-native';

const TEXT_SELECTOR = '#root :is([dir="auto"], input, textarea)';
/** Text that a phone does not scale: tab labels, and whatever a stand-in marks as fixed. */
const FIXED_TEXT_SELECTOR = '[role="tablist"], [data-fixed-text]';

/** react-native-web drops `maxFontSizeMultiplier`, so the cap is looked up by font size. */
function getMaxFontScale(fontSize: number): number {
  const variant = Object.values(TYPOGRAPHY).find(({ style }) => style.fontSize === fontSize);
  return variant?.maxFontScale ?? Infinity;
}

function scaleTextElement(element: HTMLElement, fontScale: number): void {
  const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
  if (fontFamily.includes('material') || element.closest(FIXED_TEXT_SELECTOR)) return;
  const scale = Math.min(fontScale, getMaxFontScale(parseFloat(fontSize)));
  element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
  if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
}

/** Reproduces the system's text size, which react-native-web ignores. */
export function simulateFontScale(fontScale: number): void {
  // Yoga lets text shrink below its longest word; CSS does not by default.
  document.head.append(
    Object.assign(document.createElement('style'), {
      textContent: `:where(${TEXT_SELECTOR}){min-width:0}`,
    }),
  );
  if (fontScale === 1) return;

  const reportFontScale = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const scaledElements = new WeakSet<Element>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      if (!scaledElements.has(element)) scaleTextElement(element, fontScale);
      scaledElements.add(element);
    }
  }).observe(document.body, { childList: true, subtree: true });
}
