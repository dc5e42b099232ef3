import { buildStoredFavourites, FLAGLER } from '@/dev/testing/favouriteFixtures';
import { FAVOURITES_KEY } from '@/lib/storage/storageKeys';
import { test } from './support/fixtures';
import { openRampSheet } from './support/mapActions';
import { waitForImages } from './support/screenStates';

const PICTURES = [
  { name: 'map', path: '/', preparePage: (page) => openRampSheet(page, 'Flagler Ave') },
  { name: 'ramps', path: '/ramps', preparePage: (page) => page.getByText('Sunny').waitFor() },
  {
    name: 'feature',
    path: '/feature/NS-110',
    preparePage: (page) => page.getByText('Best times follow').waitFor(),
  },
  {
    name: 'tides',
    path: '/tides',
    preparePage: (page) => page.getByText('Next 24 hours').waitFor(),
  },
  {
    name: 'cameras',
    path: '/cameras',
    preparePage: (page) => page.getByText('5 of 6 online').waitFor(),
  },
];

test.use({ deviceScaleFactor: 2 });

for (const { name, path, preparePage } of PICTURES) {
  test(`readme ${name} is captured`, { tag: '@screenshot' }, async ({ app, page }) => {
    const favourite = { ...FLAGLER, note: 'Firm sand south of the ramp.' };
    await app.seedStorage(FAVOURITES_KEY, buildStoredFavourites([favourite]));
    await app.open(path);
    await preparePage(page);
    await waitForImages(page);
    await page.screenshot({ path: `docs/images/${name}.jpg`, quality: 85, animations: 'disabled' });
  });
}
