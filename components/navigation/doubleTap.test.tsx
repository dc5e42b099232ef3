import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '@/dev/testing/interactions';
import { advanceTime, launchApp } from '@/dev/testing/launchApp';

async function pressTwice(role, name) {
  const control = screen.getByRole(role, { name });
  act(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await advanceTime(0);
}

test.each([/^Crawford Rd/, 'Inlet parks'])('a double tap on %s opens one screen', async (name) => {
  await launchApp('/ramps');
  await pressTwice('button', name);
  await pressButton('Back');
  expect(screen).toHavePathname('/ramps');
});

test('a double tap on a tide station closes only the picker', async () => {
  await launchApp('/tides');
  await pressButton('Change tide station');
  await pressTwice('radio', 'Ponce de Leon Inlet');
  expect(screen).toHavePathname('/tides');
});

test('Back from a nearby place returns to the feature that listed it', async () => {
  await launchApp('/feature/NS-110');
  await pressTwice('button', /^Flagler Park restroom/);
  await pressButton('Back');
  expect(screen).toHavePathname('/feature/NS-110');
});
