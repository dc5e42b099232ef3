import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { FLAGLER, SUN_SPLASH } from '@/dev/testing/favouriteFixtures';
import { pressButton } from '@/dev/testing/interactions';
import { advanceTime, launchApp, relaunchApp } from '@/dev/testing/launchApp';
import { enterNote, getSavedNames, launchEditor } from '@/dev/testing/savedHelpers';
import { injectStorageFault } from '@/dev/testing/storageHelpers';
import { FAVOURITES_KEY } from '@/lib/storage/storageKeys';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

/** Calls the listeners as Android does: newest first, until one handles the press. */
async function pressAndroidBack() {
  act(() => void addBackListener.mock.calls.findLast(([, listener]) => listener()));
  await advanceTime(0);
}

async function launchWithDraft() {
  const device = await launchEditor([{ ...FLAGLER, note: 'Go early' }]);
  await enterNote('Soft sand');
  return device;
}

test('a note of 201 characters stops at 200', async () => {
  await launchEditor([FLAGLER]);
  await enterNote('a'.repeat(201));
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('a'.repeat(200));
  expect(screen.getByText('200 / 200')).toBeOnTheScreen();
});

test('the counter counts an emoji as one character', async () => {
  await launchEditor([{ ...FLAGLER, note: '👨‍👩‍👧‍👦' }]);
  expect(screen.getByText('1 / 200')).toBeOnTheScreen();
});

test('an edited note survives a restart', async () => {
  const device = await launchWithDraft();
  await pressButton('Done');
  await relaunchApp('/saved', device);
  expect(screen.getByText('Soft sand')).toBeOnTheScreen();
});

test('a deleted favourite is gone after a restart', async () => {
  const device = await launchEditor([FLAGLER, SUN_SPLASH]);
  await pressButton('Delete from Saved');
  await relaunchApp('/saved', device);
  expect(getSavedNames()).toEqual(['Sun Splash Park']);
});

test('Undo after a deletion recovers text that was never stored', async () => {
  await launchWithDraft();
  await pressButton('Delete from Saved');
  await pressButton('Undo');
  expect(screen.getByText('Soft sand')).toBeOnTheScreen();
});

test('a failed write is shown inside the sheet, which keeps the text', async () => {
  await launchWithDraft();
  injectStorageFault('setItem', FAVOURITES_KEY);
  await pressButton('Done');
  expect(screen.getByLabelText('Flagler Ave')).toHaveTextContent(/wasn’t saved/);
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Soft sand');
});

test('Cancel closes an unchanged editor without a question', async () => {
  await launchEditor([FLAGLER]);
  await pressButton('Cancel');
  expect(screen).toHavePathname('/saved');
});

describe('with unsaved text', () => {
  test.each([
    ['Cancel', () => pressButton('Cancel')],
    ['the backdrop', () => pressButton('Close')],
    ['Android back', pressAndroidBack],
  ])('%s prompts for confirmation', async (_name, dismissSheet) => {
    await launchWithDraft();
    await dismissSheet();
    expect(screen.getByText('Save your changes?')).toBeOnTheScreen();
  });

  test('"Keep editing" returns to the text', async () => {
    await launchWithDraft();
    await pressButton('Cancel');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Soft sand');
  });

  test.each([
    ['Save changes', 'Soft sand'],
    ['Discard changes', 'Go early'],
  ])('"%s" closes the editor with the note "%s"', async (buttonName, expectedNote) => {
    await launchWithDraft();
    await pressButton('Cancel');
    await pressButton(buttonName);
    expect(screen).toHavePathname('/saved');
    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  });
});

test('a link to an unknown favourite offers a way back', async () => {
  await launchApp('/favourite/unknown-id');
  await pressButton('Go back');
  expect(screen).toHavePathname('/');
});

test('a notification tap over an unsaved note prompts for confirmation', async () => {
  const { notifications } = await launchEditor([FLAGLER]);
  await enterNote('Go early');
  act(() => notifications.tapNotification({ path: '/feature/NS-118' }));
  await advanceTime(0);
  expect(screen.getByRole('button', { name: 'Save changes' })).toBeOnTheScreen();
});
