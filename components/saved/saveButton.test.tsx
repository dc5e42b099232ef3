import { screen } from '@testing-library/react-native';
import { FLAGLER } from '@/dev/testing/favouriteFixtures';
import { pressButton } from '@/dev/testing/interactions';
import { advanceTime, advanceToNextPoll, launchApp, relaunchApp } from '@/dev/testing/launchApp';
import { enterNote, getSavedNames } from '@/dev/testing/savedHelpers';
import {
  clearStorageFaults,
  injectStorageFault,
  readStoredFavourites,
  seedFavourites,
} from '@/dev/testing/storageHelpers';
import { FAVOURITES_KEY } from '@/lib/storage/storageKeys';

const FEATURE_PATH = `/feature/${FLAGLER.featureId}`;

async function saveFeature() {
  const device = await launchApp(FEATURE_PATH);
  await pressButton('Save');
  return device;
}

test('a saved feature is on Saved after a restart', async () => {
  await relaunchApp('/saved', await saveFeature());
  expect(getSavedNames()).toEqual(['Flagler Ave']);
});

test('a new favourite has no note and no alert', async () => {
  await saveFeature();
  expect(await readStoredFavourites()).toMatchObject([{ ...FLAGLER, note: '', alertOn: false }]);
});

test('a note written from Feature detail shows there', async () => {
  await saveFeature();
  await pressButton(/^Edit Flagler Ave/);
  await enterNote('Go early');
  await pressButton('Done');
  expect(screen).toHavePathname(FEATURE_PATH);
  expect(screen.getByText('Go early')).toBeOnTheScreen();
});

test('"Saved" deletes the favourite', async () => {
  await saveFeature();
  await pressButton('Saved');
  expect(await readStoredFavourites()).toEqual([]);
});

test('the deletion of a favourite with a note can be undone a minute later', async () => {
  await seedFavourites([{ ...FLAGLER, note: 'Go early' }]);
  await launchApp(FEATURE_PATH);
  await pressButton('Saved');
  await advanceTime(60_000);
  await pressButton('Undo');
  expect(screen.getByText('Go early')).toBeOnTheScreen();
});

test('a failed write is reported, and the feature does not look saved', async () => {
  injectStorageFault('setItem', FAVOURITES_KEY);
  await saveFeature();
  expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('"Try again" repeats a failed write', async () => {
  injectStorageFault('setItem', FAVOURITES_KEY);
  await saveFeature();
  clearStorageFaults();
  await pressButton('Try again');
  expect(await readStoredFavourites()).toMatchObject([FLAGLER]);
});

test('a double tap on "Saved" keeps the note and the alert', async () => {
  await seedFavourites([{ ...FLAGLER, note: 'Go early', alertOn: true }]);
  await launchApp(FEATURE_PATH);
  await pressButton('Saved');
  await pressButton('Save');
  expect(await readStoredFavourites()).toMatchObject([{ note: 'Go early', alertOn: true }]);
});

test('an outage does not replace the Undo of a deleted note', async () => {
  await seedFavourites([{ ...FLAGLER, note: 'Go early' }]);
  const { feed } = await launchApp(FEATURE_PATH);
  await pressButton('Saved');
  feed.faults.set('statuses', 'refusing');
  await advanceToNextPoll();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});
