import { FIXTURE_FEATURES } from '@/dev/feed/countyState';
import { listTowns } from '@/lib/domain/towns';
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

test('navigating every screen sends and stores no trace of the user’s position', async ({
  app,
  page,
}) => {
  const requests = await recordNavigationRequests(app);
  expect(JSON.stringify(requests.map((request) => [request.url(), request.headers()]))).not.toMatch(
    USER_POSITION_PATTERN,
  );
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    USER_POSITION_PATTERN,
  );

  const townPaths = listTowns(FIXTURE_FEATURES).map(
    ({ lat, lon }) => `/weather?lat=${lat.toFixed(4)}&lon=${lon.toFixed(4)}`,
  );
  const weatherPaths = app.feed.requestPaths.filter((path) => path.startsWith('/weather'));
  expect(weatherPaths).toHaveLength(2);
  expect(townPaths).toEqual(expect.arrayContaining(weatherPaths));
});
