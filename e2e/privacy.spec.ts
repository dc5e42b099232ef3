import { expect, test } from './support/fixtures';
import type { PreviewApp } from './support/previewApp';

/** Matches the preview's position, 29.0326, -80.9097, at three decimals or more. */
const USER_POSITION_PATTERN = /29\.03[23]|80\.9(09|10)/;

/** The controls that lead through every screen, in order. */
const NAVIGATION_STEPS = [
  ['button', 'Near me'],
  ['button', 'Show list'],
  ['button', /^Flagler Ave,/],
  ['button', /^Save/],
  ['checkbox', /^Remind me.*Sun/],
  ['button', 'Back'],
  ['tab', 'Ramps'],
  ['button', 'Inlet parks'],
  ['button', 'Back'],
  ['tab', 'Tides & Weather'],
  ['button', 'Change tide station'],
  ['radio', 'Ponce de Leon Inlet'],
  ['radio', 'New Smyrna Beach'],
  ['tab', 'Cameras'],
  ['button', /^North Jetty/],
  ['button', 'Unmute'],
  ['button', 'Close'],
  ['tab', 'Saved'],
  ['button', /^Edit Flagler Ave/],
  ['switch', /^Status alert/],
  ['button', 'Done'],
  ['button', 'Settings'],
  ['button', /^Beach safety/],
  ['button', 'Back'],
  ['button', /^Privacy and data/],
] as const;

async function recordNavigationRequests(app: PreviewApp) {
  const { page } = app;
  const requests = [];
  page.context().on('request', (request) => requests.push(request));
  await app.open('/');
  for (const [role, name] of NAVIGATION_STEPS)
    await page.getByRole(role, { name, exact: true }).click();
  await page.getByText('Stays on this device').waitFor();
  return requests;
}

test('navigating every screen only reads from the feed and the app’s own origin', async ({
  app,
}) => {
  const requests = await recordNavigationRequests(app);
  const destinations = requests.map(
    (request) => `${request.method()} ${new URL(request.url()).host}`,
  );
  expect(new Set(destinations)).toEqual(
    new Set(Object.values(app.ports).map((port) => `GET 127.0.0.1:${port}`)),
  );
});

test('no request carries the user’s position', async ({ app }) => {
  const requests = await recordNavigationRequests(app);
  const requestData = requests.map((request) => [request.url(), request.headers()]);
  expect(JSON.stringify(requestData)).not.toMatch(USER_POSITION_PATTERN);
});

test('no stored value holds the user’s position', async ({ app, page }) => {
  await recordNavigationRequests(app);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    USER_POSITION_PATTERN,
  );
});
