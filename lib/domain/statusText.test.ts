import { buildFeature } from '@/dev/testing/builders';
import { formatChangeSummary, formatStatus } from './statusText';

const buildChange = (report, overrides = {}) => ({ feature: buildFeature(overrides), report });

test.each([
  ['ramp', { status: 'open', reason: '4x4 only' }, 'Open · 4x4 only'],
  ['ramp', { status: 'tideClosed' }, 'Tide-closed'],
  ['lifeguard', { status: 'open' }, 'Staffed'],
  ['lifeguard', { status: 'closed' }, 'Not staffed'],
])('a %s with %j reads "%s"', (featureType, report, expected) => {
  expect(formatStatus(featureType, report)).toBe(expected);
});

test('a summary of a few changes names each feature', () => {
  const changes = [
    buildChange({ status: 'closed' }),
    buildChange({ status: 'full' }, { name: '3rd Ave' }),
  ];
  expect(formatChangeSummary(changes)).toBe('Flagler Ave is now Closed. 3rd Ave is now Full');
});

test('a summary of many changes counts restricted and unrestricted ramps apart', () => {
  const opened = buildChange({ status: 'open' });
  const changes = [opened, opened, opened, buildChange({ status: 'open', reason: '4x4 only' })];
  expect(formatChangeSummary(changes)).toBe('3 ramps now Open. 1 ramp now Open · 4x4 only');
});
