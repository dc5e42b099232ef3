import { fireEvent, screen } from '@testing-library/react-native';
import type { Role } from 'react-native';
import { advanceTime } from './launchApp';

/** Presses the control with `role` and `name`, and completes the work that results. */
export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Returns the labels of the buttons that match `name`, in reading order. */
export function getButtonLabels(name: RegExp): string[] {
  return screen.queryAllByRole('button', { name }).map(({ props }) => props.accessibilityLabel);
}
