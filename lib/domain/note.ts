import { collectGraphemes } from 'unicode-segmenter/grapheme';

/** In graphemes: characters as a user perceives them. */
export const MAX_NOTE_LENGTH = 200;

/** One grapheme can hold any number of combining marks. The longest emoji has 15 code units. */
const MAX_CODE_UNIT_COUNT = 20 * MAX_NOTE_LENGTH;

function countCommonPrefix(first: readonly string[], second: readonly string[]): number {
  const mismatchIndex = first.findIndex((grapheme, index) => grapheme !== second[index]);
  return mismatchIndex === -1 ? first.length : mismatchIndex;
}

/**
 * Limits `editedNote` to `MAX_NOTE_LENGTH` by shortening the text that the edit inserted into
 * `previousNote`, so that typing in the middle of a full note never removes its end.
 */
export function limitNoteEdit(previousNote: string, editedNote: string): string {
  const previous = collectGraphemes(previousNote);
  const edited = collectGraphemes(editedNote);
  const prefixLength = countCommonPrefix(previous, edited);
  const suffixLength = countCommonPrefix(
    previous.slice(prefixLength).reverse(),
    edited.slice(prefixLength).reverse(),
  );
  const excessLength = Math.max(0, edited.length - MAX_NOTE_LENGTH);
  edited.splice(edited.length - suffixLength - excessLength, excessLength);
  const note = edited.join('');
  return note.length > MAX_CODE_UNIT_COUNT ? previousNote : note;
}
