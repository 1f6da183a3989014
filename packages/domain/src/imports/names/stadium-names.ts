import { memoize } from 'es-toolkit/function';
import type { Stadium } from '../../catalog/types';
import { getNameKey } from '../cells/text';
import { NameResolver, type NameSettings } from './name-resolver';

interface StadiumName {
  name?: string;
  city?: string;
}

function joinNameAndCity({ name = '', city }: StadiumName): string {
  return city ? `${name}, ${city}` : name;
}

export function createStadiumResolver(
  stadiums: readonly Stadium[],
  settings: NameSettings,
): NameResolver<Stadium> {
  return new NameResolver('stadiums', stadiums, settings, {
    listOtherNames: (stadium) => [joinNameAndCity(stadium)],
    getLabel: joinNameAndCity,
  });
}

/**
 * Many towns have a "Municipal Stadium". Returns a function that appends the city to each name that
 * occurs with several cities within one of `lists`.
 */
export function createStadiumNamer(
  lists: readonly (readonly StadiumName[])[],
): (stadium: StadiumName) => string {
  const getKey = memoize(getNameKey);
  const sharedKeys = new Set<string>();
  for (const stadiums of lists) {
    const cityKeyByNameKey = new Map<string, string>();
    for (const { name, city } of stadiums) {
      if (!name || !city) continue;
      const cityKey = cityKeyByNameKey.get(getKey(name)) ?? getKey(city);
      cityKeyByNameKey.set(getKey(name), cityKey);
      if (cityKey !== getKey(city)) sharedKeys.add(getKey(name));
    }
  }
  return ({ name = '', city }) =>
    sharedKeys.has(getKey(name)) ? joinNameAndCity({ name, city }) : name;
}
