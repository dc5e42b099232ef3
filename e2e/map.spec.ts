import { expect, test } from './support/fixtures';
import { dragPointer, getCenter, getMarker, openRampSheet } from './support/mapActions';

for (const fontScale of [1, 3.57]) {
  test(`the sheet leaves its marker uncovered at font scale ${fontScale}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.open('/', { fontScale });
    await openRampSheet(page, '3rd Ave');
    const marker = await getMarker(page, '3rd Ave').boundingBox();
    const chip = await page.getByRole('checkbox', { name: /^Ramps/ }).boundingBox();
    const sheet = await page.getByRole('dialog').boundingBox();
    expect(marker.y).toBeGreaterThanOrEqual(chip.y + chip.height);
    expect(marker.y + marker.height).toBeLessThanOrEqual(sheet.y);
  });
}

test('a downward drag closes the sheet', async ({ app, page }) => {
  await app.open('/');
  await openRampSheet(page, 'Flagler Ave');
  await dragPointer(page, await getCenter(page.getByRole('heading')), 100);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a drag pans the preview map', async ({ app, page }) => {
  await app.open('/');
  await openRampSheet(page, 'Flagler Ave');
  const marker = getMarker(page, 'Flagler Ave');
  const start = await getCenter(marker);
  await dragPointer(page, { x: 340, y: 200 }, 100);
  await expect.poll(async () => (await getCenter(marker)).y - start.y).toBeGreaterThan(50);
});

test('the wheel zooms the preview map', async ({ app, page }) => {
  await app.open('/');
  await openRampSheet(page, 'Flagler Ave');
  await page.mouse.move(340, 200);
  await page.mouse.wheel(0, 600);
  await expect(getMarker(page, 'Crawford Rd')).toBeHidden();
  await expect(page.getByRole('button', { name: / places: / }).first()).toBeVisible();
});

test('the preview map requests no tiles', async ({ app, page }) => {
  const hostnames = new Set();
  page.on('request', (request) => hostnames.add(new URL(request.url()).hostname));
  await app.open('/');
  await openRampSheet(page, 'Flagler Ave');
  expect([...hostnames]).toEqual(['127.0.0.1']);
});
