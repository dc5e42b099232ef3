import { fireEvent, screen } from '@testing-library/react-native';
import { FLAGLER, SMYRNA_DUNES, SUN_SPLASH } from '@/dev/testing/favouriteFixtures';
import { pressButton } from '@/dev/testing/interactions';
import { advanceTime, relaunchApp } from '@/dev/testing/launchApp';
import { getSavedNames, launchEditor, launchSaved } from '@/dev/testing/savedHelpers';
import { injectStorageFault } from '@/dev/testing/storageHelpers';
import { FAVOURITES_KEY } from '@/lib/storage/storageKeys';

const SEEDS = [FLAGLER, SMYRNA_DUNES, SUN_SPLASH];
const SWAPPED_NAMES = ['Smyrna Dunes Park', 'Flagler Ave', 'Sun Splash Park'];

async function performRowAction(name: RegExp, actionName: string) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime(0);
}

test('"Move down" changes the order, which survives a restart', async () => {
  const device = await launchEditor(SEEDS);
  await pressButton('Move down');
  await relaunchApp('/saved', device);
  expect(getSavedNames()).toEqual(SWAPPED_NAMES);
});

test('"Move up" is disabled for the first favourite', async () => {
  await launchEditor(SEEDS);
  expect(screen.getByRole('button', { name: 'Move up' })).toBeDisabled();
});

test('a move announces the new position', async () => {
  const { announcements } = await launchEditor(SEEDS);
  await pressButton('Move down');
  expect(announcements).toEqual(['Flagler Ave is now 2 of 3']);
});

test('an accessibility action moves a row', async () => {
  await launchSaved(SEEDS);
  await performRowAction(/^Smyrna Dunes Park/, 'moveUp');
  expect(getSavedNames()).toEqual(SWAPPED_NAMES);
});

test('the last row offers no "Move down" action', async () => {
  await launchSaved(SEEDS);
  const { accessibilityActions } = screen.getByRole('button', { name: /^Sun Splash Park/ }).props;
  expect(accessibilityActions.map(({ label }) => label)).toEqual(['Move up', 'Delete from Saved']);
});

test('Undo returns a deleted row to its index', async () => {
  await launchSaved([SMYRNA_DUNES, FLAGLER, SUN_SPLASH]);
  await performRowAction(/^Flagler Ave/, 'delete');
  await pressButton('Undo');
  expect(getSavedNames()).toEqual(SWAPPED_NAMES);
});

test('a move that fails to write is reported, and the order stays', async () => {
  await launchSaved(SEEDS);
  injectStorageFault('setItem', FAVOURITES_KEY);
  await performRowAction(/^Flagler Ave/, 'moveDown');
  expect(screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  expect(getSavedNames()[0]).toBe('Flagler Ave');
});
