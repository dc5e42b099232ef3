import { CATEGORY_TITLES, FEATURE_TYPES, getCategory } from '@/constants/featureTypes';
import { getAdjacentPairs } from './collections';
import type { Feature } from './models';

interface SearchEntry {
  feature: Feature;
  /** Normalised tokens, each after a space, so that a substring test is a token-prefix test. */
  searchText: string;
}

export type SearchIndex = readonly SearchEntry[];

const SYNONYM_GROUPS = [
  ['ave', 'avenue'],
  ['blvd', 'boulevard'],
  ['dr', 'drive'],
  ['rd', 'road'],
  ['st', 'street'],
  ['1st', 'first'],
  ['2nd', 'second'],
  ['3rd', 'third'],
  ['restroom', 'restrooms', 'bathrooms', 'toilets'],
  ['ada', 'accessible', 'wheelchair'],
];

const SYNONYMS_BY_TOKEN = new Map(
  SYNONYM_GROUPS.flatMap((group) => group.map((token) => [token, group] as const)),
);

const DIACRITICS_AND_APOSTROPHES = /[\u0300-\u036f'’]/g;
/** Whitespace, and the punctuation of the ASCII, Latin-1 and General Punctuation blocks. */
const SEPARATORS = /[\s!-/:-@[-`{-¿\u2000-\u206f]+/;

function tokenizeText(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(DIACRITICS_AND_APOSTROPHES, '')
    .split(SEPARATORS)
    .filter(Boolean);
}

/** Includes synonyms and joined pairs: "Sun Splash Ave" gains "avenue" and "sunsplash". */
function buildSearchText(text: string): string {
  const tokens = tokenizeText(text);
  const synonyms = tokens.flatMap((token) => SYNONYMS_BY_TOKEN.get(token) ?? token);
  const joinedPairs = getAdjacentPairs(tokens).map((pair) => pair.join(''));
  return ` ${[...synonyms, ...joinedPairs].join(' ')}`;
}

/** Matches when each token of `query` is a prefix, or their concatenation is ("life guard"). */
function createMatcher(query: string): (searchText: string) => boolean {
  const tokens = tokenizeText(query);
  const prefixes = tokens.map((token) => ` ${token}`);
  const joinedPrefix = ` ${tokens.join('')}`;
  return (searchText) =>
    prefixes.every((prefix) => searchText.includes(prefix)) || searchText.includes(joinedPrefix);
}

/** Indexes each feature's name, town, type and amenities. Build it once per feature feed. */
export function buildSearchIndex(features: readonly Feature[]): SearchIndex {
  return features.map((feature) => {
    const { name, town, type, amenities } = feature;
    const typeNames = [FEATURE_TYPES[type].label, CATEGORY_TITLES[getCategory(type)]];
    const searchText = [name, town, ...typeNames, ...amenities].map(buildSearchText).join('');
    return { feature, searchText };
  });
}

/** Returns the features that match `query`, in index order. A blank `query` matches all. */
export function searchFeatures(index: SearchIndex, query: string): Feature[] {
  const isMatch = createMatcher(query);
  return index.filter(({ searchText }) => isMatch(searchText)).map(({ feature }) => feature);
}

/** Returns the amenities that match `query`. A blank `query` matches none. */
export function searchAmenities(amenities: readonly string[], query: string): string[] {
  if (tokenizeText(query).length === 0) return [];
  const isMatch = createMatcher(query);
  return amenities.filter((amenity) => isMatch(buildSearchText(amenity)));
}
