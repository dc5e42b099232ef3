import { getMarkerAppearance } from './markerAppearance';
import { statusSchema } from './models';

test.each(['icon', 'fillColor'])('each ramp status has its own %s', (field) => {
  const values = statusSchema.options.map(
    (status) => getMarkerAppearance('ramp', { status })[field],
  );
  expect(new Set(values).size).toBe(statusSchema.options.length);
});

test('a restricted ramp has an alert badge and no open fill', () => {
  expect(getMarkerAppearance('ramp', { status: 'open', reason: '4x4 only' })).toMatchObject({
    fillColor: 'card',
    badge: { icon: 'alert' },
  });
});

test.each([
  ['open', 'check'],
  ['closed', 'close'],
  ['unknown', undefined],
])('a lifeguard station that is %s has the badge %s', (status, expectedIcon) => {
  expect(getMarkerAppearance('lifeguard', { status }).badge?.icon).toBe(expectedIcon);
});
