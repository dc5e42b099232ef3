import * as fc from 'fast-check';

/** Values that a schema may accept, but that arithmetic, dates or object lookups may not survive. */
const EXTREME_VALUES = [
  0,
  -1,
  1e308,
  '',
  '__proto__',
  'constructor',
  'a/b?c#d%',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
];

const replacementArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(...EXTREME_VALUES),
);

/** Replaces the value that `indices` select, one index for each level of `value`. */
function replaceDescendant(value: unknown, indices: number[], replacement: unknown): unknown {
  const [index, ...remainingIndices] = indices;
  if (index === undefined || typeof value !== 'object' || value === null) return replacement;
  const entries = Object.entries(value).map(([key, child], childIndex, { length }) => [
    key,
    childIndex === index % length ? replaceDescendant(child, remainingIndices, replacement) : child,
  ]);
  return Array.isArray(value) ? entries.map(([, child]) => child) : Object.fromEntries(entries);
}

/** Generates `validValue` with arbitrary JSON at arbitrary depths, the root included. */
export function createCorruptionArbitrary(validValue: unknown): fc.Arbitrary<unknown> {
  const indicesArbitrary = fc.oneof(
    { weight: 1, arbitrary: fc.array(fc.nat(), { maxLength: 2 }) },
    { weight: 9, arbitrary: fc.array(fc.nat(), { minLength: 3, maxLength: 4 }) },
  );
  return fc
    .array(fc.tuple(indicesArbitrary, replacementArbitrary), { minLength: 1 })
    .map((edits) => edits.reduce((value, edit) => replaceDescendant(value, ...edit), validValue));
}
