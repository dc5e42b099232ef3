import * as fc from 'fast-check';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { limitNoteEdit } from './note';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';
const NOTE_GRAPHEMES = ['a', ' ', 'e\u0301', '🏖️'];
const INSERTED_GRAPHEMES = ['b', '🇺🇸', FAMILY_EMOJI];

const createTextArbitrary = (maxLength: number, graphemes = NOTE_GRAPHEMES) =>
  fc.string({ unit: fc.constantFrom(...graphemes), maxLength, size: 'max' });

test('a pasted note of 201 characters stops at 200', () => {
  expect(limitNoteEdit('', 'a'.repeat(201))).toBe('a'.repeat(200));
});

test('an emoji that is the 200th character stays whole', () => {
  const expectedNote = 'a'.repeat(199) + FAMILY_EMOJI;
  expect(limitNoteEdit('', `${expectedNote}b`)).toBe(expectedNote);
});

test('a paste into the middle is shortened to the remaining length', () => {
  const suffix = 'z'.repeat(197);
  expect(limitNoteEdit(`a${suffix}`, `a12345${suffix}`)).toBe(`a12${suffix}`);
});

test('a character with thousands of combining marks is rejected', () => {
  expect(limitNoteEdit('Go', `Go${'\u0301'.repeat(5000)}`)).toBe('Go');
});

test('any edit within the limit is unchanged', () => {
  fc.assert(
    fc.property(createTextArbitrary(200), createTextArbitrary(200), (previousNote, editedNote) => {
      expect(limitNoteEdit(previousNote, editedNote)).toBe(editedNote);
    }),
  );
});

test('any insertion stays within the limit and keeps the text around it', () => {
  fc.assert(
    fc.property(
      createTextArbitrary(100),
      createTextArbitrary(300, INSERTED_GRAPHEMES),
      createTextArbitrary(100),
      (prefix, insertion, suffix) => {
        const note = limitNoteEdit(prefix + suffix, prefix + insertion + suffix);
        expect(countGraphemes(note)).toBeLessThanOrEqual(200);
        expect(note.slice(0, prefix.length)).toBe(prefix);
        expect(note.slice(note.length - suffix.length)).toBe(suffix);
      },
    ),
  );
});
