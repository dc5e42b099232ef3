import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { TEST_INSTANT } from '@/dev/testing/testInstant';
import { expect, test } from './fixtures';
import { findLayoutProblems } from './layoutAudit';
import type { PreviewApp } from './previewApp';

interface ScreenState {
  name: string;
  now?: string;
  /** Opens the state, and waits until it is on screen. */
  open(app: PreviewApp, page: Page): Promise<void>;
}

const VIEWPORTS = { 320: { width: 320, height: 568 }, 390: { width: 390, height: 844 } };
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MAX_SCREENSHOT_HEIGHT = 2600;

const DISPLAYS = (['dark', 'light'] as const).flatMap((theme) =>
  [390, 320].flatMap((width) =>
    [100, 200, 357].map((textPercent) => ({
      theme,
      width,
      textPercent,
      name: `${theme}-${width}-${textPercent}`,
    })),
  ),
);

/** Covers each theme, width and text size, with the larger sizes on the narrower window. */
const AUDITED_DISPLAY_NAMES = ['dark-390-100', 'light-320-100', 'light-320-200', 'dark-320-357'];

export async function findWcagViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    // Concerns a browser's keyboard focus only; a phone's screen reader scrolls any scroll view.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

export async function waitForImages(page: Page) {
  await page.evaluate(() => [...document.images].forEach((image) => (image.loading = 'eager')));
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || !image.checkVisibility()),
  );
}

/** Grows the window to the length of the content, so that one picture shows all of it. */
async function captureScreenshot(page: Page, path: string) {
  const { width, height } = page.viewportSize();
  const overflowHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('#root *')]
        .filter(
          (element) =>
            getComputedStyle(element).overflowY === 'auto' &&
            !element.closest('[aria-hidden=true]'),
        )
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  await page.setViewportSize({
    width,
    height: Math.min(height + overflowHeight, MAX_SCREENSHOT_HEIGHT),
  });
  await waitForImages(page);
  await page.screenshot({ path, animations: 'disabled' });
}

/** Registers an accessibility audit and screenshots for each of a screen's `states`. */
export function defineScreenStates(screenName: string, states: ScreenState[]) {
  for (const state of states) {
    for (const display of DISPLAYS) {
      test.describe(`${screenName} ${state.name} ${display.name}`, () => {
        test.use({ now: state.now ?? TEST_INSTANT, viewport: VIEWPORTS[display.width] });

        test.beforeEach(async ({ app, page }) => {
          app.initialSettings = { theme: display.theme };
          app.defaultOptions = { fontScale: display.textPercent / 100 };
          await state.open(app, page);
        });

        test('is captured', { tag: '@screenshot' }, ({ page }) =>
          captureScreenshot(page, `screenshots/${screenName}/${state.name}.${display.name}.png`),
        );

        if (!AUDITED_DISPLAY_NAMES.includes(display.name)) return;
        test(
          'has no clipped text, unusable control or WCAG violation',
          { tag: '@audit' },
          async ({ page }) => {
            if (display.textPercent === 100)
              expect.soft(await findWcagViolations(page)).toEqual([]);
            await expect
              .poll(() => page.evaluate(findLayoutProblems), { timeout: 5000 })
              .toEqual([]);
          },
        );
      });
    }
  }
}
