import * as fc from 'fast-check';
import { buildReminderId, findReminder, parseReminderIds } from './reminders';

test('any interval survives the round trip through its id', () => {
  fc.assert(
    fc.property(fc.record({ startMs: fc.maxSafeNat(), endMs: fc.maxSafeNat() }), (interval) => {
      expect(parseReminderIds([buildReminderId(interval)])).toEqual([interval]);
    }),
  );
});

test('the id of another notification is no reminder', () => {
  expect(parseReminderIds(['status-alert'])).toEqual([]);
});

test('a reminder matches an interval that a newer prediction has moved', () => {
  const reminder = { startMs: 100, endMs: 200 };
  expect(findReminder([reminder], { startMs: 105, endMs: 205 })).toBe(reminder);
});

test('a reminder does not match the next interval', () => {
  expect(
    findReminder([{ startMs: 100, endMs: 200 }], { startMs: 200, endMs: 300 }),
  ).toBeUndefined();
});
