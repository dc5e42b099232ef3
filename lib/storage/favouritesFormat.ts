import { z } from 'zod';
import { deduplicateById } from '@/lib/domain/collections';
import { type Favourite, favouriteSchema, renumberFavourites } from '@/lib/domain/favourites';
import { FAVOURITES_KEY } from './storageKeys';
import type { ParsedUserData, UserDataFormat } from './userData';

const FORMAT_VERSION = 1;

const envelopeSchema = z
  .object({ version: z.unknown().optional(), favourites: z.array(z.unknown()) })
  .catch({ favourites: [] });

function parseFavourites(stored: unknown): ParsedUserData<Favourite[]> {
  const { version, favourites: items } = envelopeSchema.parse(stored);
  const validItems = items.flatMap((item) => favouriteSchema.safeParse(item).data ?? []);
  const uniqueItems = deduplicateById(validItems);
  return {
    value: renumberFavourites(uniqueItems.sort((first, second) => first.order - second.order)),
    isIntact: version === FORMAT_VERSION && uniqueItems.length === items.length,
  };
}

export const FAVOURITES_FORMAT: UserDataFormat<Favourite[]> = {
  key: FAVOURITES_KEY,
  parse: parseFavourites,
  serialize: (favourites) => ({ version: FORMAT_VERSION, favourites }),
};
