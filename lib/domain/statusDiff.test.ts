import * as fc from 'fast-check';
import { buildStatusItem } from '@/dev/testing/builders';
import { statusSchema } from './models';
import { diffStatuses, indexStatusItems } from './statusDiff';

const LATER = '2027-01-09T15:00:00Z';
const open = buildStatusItem();
const closed = buildStatusItem({ status: 'closed' });

jest.useFakeTimers({ now: new Date(LATER) });

/** Applies `polls` in order, and returns the final snapshot with the changes of all polls. */
function applyPolls(...polls) {
  let snapshot;
  const changes = polls.flatMap((items) => {
    const diff = diffStatuses(snapshot, items);
    snapshot = diff.snapshot;
    return diff.changes;
  });
  return { snapshot, changes };
}

describe('changes', () => {
  test('the first poll has none', () => {
    expect(applyPolls([open]).changes).toEqual([]);
  });

  test('a new status is a change', () => {
    expect(applyPolls([open], [closed]).changes).toEqual([closed]);
  });

  test('a newer time alone is not a change', () => {
    expect(applyPolls([open], [{ ...open, updatedAt: LATER }]).changes).toEqual([]);
  });

  test('a new reason while closed is not a change, and the opening after it is', () => {
    const cleared = { ...closed, reason: 'Cleared for turtles' };
    expect(applyPolls([closed], [cleared], [open]).changes).toEqual([open]);
  });

  test('a new restriction while open is a change', () => {
    const restricted = { ...open, reason: '4x4 only' };
    expect(applyPolls([open], [restricted]).changes).toEqual([restricted]);
  });

  test('a restriction that differs only in case is not a change', () => {
    const polls = [[{ ...open, reason: '4x4 only' }], [{ ...open, reason: '4X4 ONLY' }]];
    expect(applyPolls(...polls).changes).toEqual([]);
  });

  test('open, missing, open is no change', () => {
    expect(applyPolls([open], [], [open]).changes).toEqual([]);
  });

  test('open, unknown, closed is one change', () => {
    expect(applyPolls([open], [{ ...open, status: 'unknown' }], [closed]).changes).toEqual([
      closed,
    ]);
  });
});

describe('snapshot', () => {
  test('a missing item is removed', () => {
    expect(applyPolls([open], []).snapshot.itemsById.has('ramp-1')).toBe(false);
  });

  test('an identical poll returns the same snapshot', () => {
    const { snapshot } = applyPolls([open]);
    expect(diffStatuses(snapshot, [{ ...open }]).snapshot).toBe(snapshot);
  });

  test('an unchanged item keeps its identity when another changes', () => {
    const { snapshot } = applyPolls([open], [{ ...open }, { ...closed, featureId: 'ramp-2' }]);
    expect(snapshot.itemsById.get('ramp-1')).toBe(open);
  });
});

describe('duplicate items', () => {
  test('the newer one wins in either order', () => {
    const newer = { ...closed, updatedAt: LATER };
    expect(indexStatusItems([open, newer]).get('ramp-1')).toBe(newer);
    expect(indexStatusItems([newer, open]).get('ramp-1')).toBe(newer);
  });

  test('an Open dated in the future does not beat a Closed', () => {
    const futureOpen = { ...open, updatedAt: '2028-01-09T14:41:00Z' };
    expect(indexStatusItems([closed, futureOpen]).get('ramp-1').status).toBe('unknown');
  });

  test('a tie that disagrees is unknown, however the instant is written', () => {
    const tied = { ...closed, updatedAt: '2027-01-09T09:41:00-05:00' };
    expect(indexStatusItems([open, tied, open]).get('ramp-1').status).toBe('unknown');
  });
});

describe('for any sequence of polls', () => {
  const pollArbitrary = fc.array(
    fc.record({
      featureId: fc.constantFrom('a', 'b', '__proto__'),
      status: fc.constantFrom(...statusSchema.options),
      reason: fc.constantFrom(undefined, '4x4 only'),
      updatedAt: fc.constantFrom(open.updatedAt, LATER),
    }),
  );

  test('the items depend on the last poll alone', () => {
    fc.assert(
      fc.property(fc.array(pollArbitrary), pollArbitrary, (earlierPolls, lastPoll) => {
        expect(applyPolls(...earlierPolls, lastPoll).snapshot.itemsById).toEqual(
          indexStatusItems(lastPoll),
        );
      }),
    );
  });

  test('repeating the last poll in reverse order has no changes', () => {
    fc.assert(
      fc.property(fc.array(pollArbitrary), pollArbitrary, (earlierPolls, lastPoll) => {
        const { snapshot } = applyPolls(...earlierPolls, lastPoll);
        expect(diffStatuses(snapshot, [...lastPoll].reverse()).changes).toEqual([]);
      }),
    );
  });
});
