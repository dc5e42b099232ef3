import { assert, constantFrom, nat, property, string } from 'fast-check';
import { FIXTURE_FEATURES } from '@/dev/feed/countyState';
import { buildSearchIndex, searchFeatures } from './featureSearch';

const index = buildSearchIndex([
  ...FIXTURE_FEATURES,
  { ...FIXTURE_FEATURES[0], name: 'Ponce de León’s Landing' },
]);
const searchNames = (query) => searchFeatures(index, query).map(({ name }) => name);

test.each([
  ['flagler avenue', 'Flagler Ave'],
  ['flagler aven', 'Flagler Ave'],
  ['  FLÁGLER,  ave. ', 'Flagler Ave'],
  ['ave flagler', 'Flagler Ave'],
  ['third avenue', '3rd Ave'],
  ['granada boulevard', 'Granada Blvd'],
  ['sunsplash', 'Sun Splash Park'],
  ['sea breeze', 'Seabreeze Blvd'],
  ["leon's", 'Ponce de León’s Landing'],
  ['leons', 'Ponce de León’s Landing'],
  ['wilbur by the sea', 'Heron St walkover'],
  ['dog beach', 'Lighthouse Point Park'],
  ['bathroom', 'Hiles restroom'],
  ['ponce inlet ramps', 'Beach St'],
])('"%s" finds %s', (query, expectedName) => {
  expect(searchNames(query)).toContain(expectedName);
});

test.each(['flagler granada', 'lagler', '海滩', 'constructor'])('"%s" finds nothing', (query) => {
  expect(searchNames(query)).toEqual([]);
});

test.each(['', '   ', '.*('])('"%s" has no tokens and finds everything', (query) => {
  expect(searchNames(query)).toHaveLength(index.length);
});

test('every prefix of a name finds its feature', () => {
  assert(
    property(constantFrom(...FIXTURE_FEATURES), nat(45), (feature, length) => {
      expect(searchFeatures(index, feature.name.slice(0, length))).toContain(feature);
    }),
  );
});

test('letter case never changes the result', () => {
  assert(
    property(string({ maxLength: 3 }), (query) => {
      expect(searchNames(query.toUpperCase())).toEqual(searchNames(query.toLowerCase()));
    }),
  );
});
