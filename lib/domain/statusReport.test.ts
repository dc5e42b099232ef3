import { buildFeature } from '@/dev/testing/builders';
import { TEST_INSTANT } from '@/dev/testing/testInstant';
import { diffStatuses } from './statusDiff';
import { getStatusAge, getStatusReport } from './statusReport';

const getAge = (updatedAt) => getStatusAge({ status: 'open', updatedAt }, Date.parse(TEST_INSTANT));

describe('getStatusReport', () => {
  const openFeature = buildFeature({ status: 'open', statusUpdatedAt: TEST_INSTANT });

  test('uses the feature feed’s status before the status feed has loaded', () => {
    expect(getStatusReport(openFeature, undefined).status).toBe('open');
  });

  test('ignores a feature feed status that has no time', () => {
    expect(getStatusReport(buildFeature({ status: 'open' }), undefined).status).toBe('unknown');
  });

  test('ignores the feature feed’s status once the status feed has loaded', () => {
    const { snapshot } = diffStatuses(undefined, []);
    expect(getStatusReport(openFeature, snapshot).status).toBe('unknown');
  });
});

describe('getStatusAge', () => {
  test.each([
    ['2027-01-09T12:41:00Z', false],
    ['2027-01-09T12:40:59Z', true],
  ])('a status of %s has isStale %s', (updatedAt, expected) => {
    expect(getAge(updatedAt).isStale).toBe(expected);
  });

  test('a time yesterday names the day', () => {
    expect(getAge('2027-01-08T23:32:00Z').timeText).toBe('Yesterday 6:32 PM');
  });

  test('a time a year ahead is stale and has no text', () => {
    expect(getAge('2028-01-09T14:41:00Z')).toEqual({ isStale: true });
  });
});
