import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const getChart = (page: Page) => page.getByRole('img', { name: /^48-hour tide chart/ });
const getReadout = (page: Page) => page.getByRole('group', { name: /^Tide, / });

/** Touches the centre of the chart and moves by the given offset, without lifting. */
async function dragFromChartCenter(page: Page, offsetX: number, offsetY: number) {
  const stepCount = 10;
  const { x, y, width, height } = await getChart(page).boundingBox();
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step += 1) {
    const fraction = step / stepCount;
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width / 2 + offsetX * fraction, y: y + height / 2 + offsetY * fraction },
      ],
    });
  }
}

for (const viewport of [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
]) {
  for (const fontScale of [1, 2]) {
    const display = `${viewport.width} × ${viewport.height} with ${fontScale * 100}% text`;
    test(`the chart is visible without scrolling, above the details, at ${display}`, async ({
      app,
      page,
    }) => {
      await page.setViewportSize(viewport);
      await app.open('/tides', { fontScale });
      await expect(getChart(page)).toBeInViewport({ ratio: 1 });
      const chartBox = await getChart(page).boundingBox();
      const detailsBox = await page.getByRole('heading', { name: 'Next tides' }).boundingBox();
      expect(chartBox.y + chartBox.height).toBeLessThan(detailsBox.y);
    });
  }
}

test.describe('on the chart', () => {
  test.use({ hasTouch: true });

  test('a horizontal drag reads out the time and height', async ({ app, page }) => {
    await app.open('/tides');
    await dragFromChartCenter(page, 59, 0);
    await expect(getReadout(page)).toHaveAccessibleName(
      /^Tide, 2\.\d feet, Falling, Sun 12:00 PM$/,
    );
  });

  test('a vertical drag scrolls the screen', async ({ app, page }) => {
    await app.open('/tides');
    await dragFromChartCenter(page, 0, -200);
    await expect(getReadout(page)).not.toBeInViewport();
  });
});

test('the saved town is scrolled into view', async ({ app, page }) => {
  app.initialSettings = { weatherTown: 'Bethune Beach' };
  await app.open('/tides');
  await expect(page.getByRole('radio', { name: 'Bethune Beach' })).toBeInViewport({ ratio: 1 });
});

test('a newly selected town is scrolled into view', async ({ app, page }) => {
  await app.open('/tides');
  const chip = page.getByRole('radio', { name: 'Ponce Inlet' });
  await chip.dispatchEvent('click');
  await expect(chip).toBeInViewport({ ratio: 1 });
});

test('a phone on county time gets no time zone label', async ({ app, page }) => {
  await app.open('/tides');
  await getChart(page).waitFor();
  await expect(page.getByText('Eastern time')).toHaveCount(0);
});
