import { fireEvent, screen } from '@testing-library/react-native';
import { FLAGLER } from '@/dev/testing/favouriteFixtures';
import { pressButton, pressControl } from '@/dev/testing/interactions';
import { advanceTime } from '@/dev/testing/launchApp';
import { enterNote, launchEditor } from '@/dev/testing/savedHelpers';

test('a swipe down on the form sheet with unsaved text prompts for confirmation', async () => {
  await launchEditor([FLAGLER]);
  await enterNote('Soft sand');
  const [sheet] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
  fireEvent(sheet, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
  await advanceTime(0);
  expect(screen.getByText('Save your changes?')).toBeOnTheScreen();
});

test('the row around the system switch turns the alert on', async () => {
  await launchEditor([FLAGLER]);
  await pressControl('switch', /^Status alert/);
  await pressButton('Done');
  expect(screen.getByText('Alert on')).toBeOnTheScreen();
});
