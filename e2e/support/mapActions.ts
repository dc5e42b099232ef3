import type { Locator, Page } from '@playwright/test';

export const getMarker = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name},`) });

export async function getCenter(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function dragPointer(page: Page, start: { x: number; y: number }, deltaY: number) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x, start.y + deltaY, { steps: 10 });
  await page.mouse.up();
}

/** Opens the sheet of one of the three ramps nearest to the preview's position. */
export async function openRampSheet(page: Page, name: string) {
  await page.getByRole('checkbox', { name: /^Ramps/ }).click();
  await page.getByRole('button', { name: 'Near me' }).click();
  // At 320 pt "Near me" stops one zoom level short of separating these ramps.
  if (page.viewportSize().width < 390) {
    await page
      .getByRole('button', { name: / places: / })
      .last()
      .click();
  }
  await getMarker(page, name).click();
  await page.getByRole('dialog', { name }).waitFor();
  // The heading takes focus after the entry animation and the camera move.
  await page.locator('[role=dialog] :focus').waitFor();
}
