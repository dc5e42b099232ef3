import { fireEvent, screen } from '@testing-library/react-native';
import type { FavouriteSeed } from './favouriteFixtures';
import { getButtonLabels, pressButton } from './interactions';
import { advanceTime, launchApp } from './launchApp';
import { seedFavourites } from './storageHelpers';
import type { TestDevice } from './testDevice';

export async function launchSaved(
  seeds: readonly FavouriteSeed[],
  device?: TestDevice,
): Promise<TestDevice> {
  await seedFavourites(seeds);
  return launchApp('/saved', device);
}

/** Returns the names on the Saved tab, in order. */
export function getSavedNames(): string[] {
  return getButtonLabels(/^Reorder /).map((label) => label.replace('Reorder ', ''));
}

/** Launches Saved and opens the editor of the first favourite. */
export async function launchEditor(
  seeds: readonly FavouriteSeed[],
  device?: TestDevice,
): Promise<TestDevice> {
  const launchedDevice = await launchSaved(seeds, device);
  await pressButton(new RegExp(`^Edit ${getSavedNames()[0]}`));
  return launchedDevice;
}

export async function enterNote(note: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Your note'), note);
  await advanceTime(0);
}
