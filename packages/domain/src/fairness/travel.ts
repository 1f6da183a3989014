import { mean } from 'es-toolkit/math';
import type { Stadium } from '../catalog/types';
import type { User } from '../users/types';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The great-circle distance from a referee's home to a stadium, if both have a location. */
export function getDistanceKm(
  { homeLat, homeLng }: Pick<User, 'homeLat' | 'homeLng'>,
  { lat, lng }: Pick<Stadium, 'lat' | 'lng'>,
): number | null {
  if (homeLat === null || homeLng === null || lat === null || lng === null) return null;
  const latSine = Math.sin(((lat - homeLat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((lng - homeLng) * RADIANS_PER_DEGREE) / 2);
  const latCosines = Math.cos(homeLat * RADIANS_PER_DEGREE) * Math.cos(lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + latCosines * lngSine * lngSine;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** The mean of the known distances, or 0 if there is none. */
export function getMeanDistanceKm(distancesKm: readonly (number | null)[]): number {
  const knownDistancesKm = distancesKm.filter((distanceKm) => distanceKm !== null);
  return knownDistancesKm.length === 0 ? 0 : mean(knownDistancesKm);
}

/** A referee without a home location gets the mean trip, so that they are not favoured. */
export function estimateTrips(
  referees: readonly Pick<User, 'homeLat' | 'homeLng'>[],
  stadium: Pick<Stadium, 'lat' | 'lng'>,
): { tripsKm: Float32Array; meanKm: number } {
  const distancesKm = referees.map((referee) => getDistanceKm(referee, stadium));
  const meanKm = getMeanDistanceKm(distancesKm);
  return {
    tripsKm: new Float32Array(distancesKm.map((distanceKm) => distanceKm ?? meanKm)),
    meanKm,
  };
}

/** Converts `distanceKm` to the unit of every cost: one trip of `averageTripKm`. */
export function getTravelCost(distanceKm: number, averageTripKm: number): number {
  return averageTripKm === 0 ? 0 : distanceKm / averageTripKm;
}
