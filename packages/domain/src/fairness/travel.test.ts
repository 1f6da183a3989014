import { expect, test } from 'vitest';
import { estimateTrips, getDistanceKm } from './travel';

test('London to Paris is 344 km', () => {
  expect(
    getDistanceKm({ homeLat: 51.5074, homeLng: -0.1278 }, { lat: 48.8566, lng: 2.3522 }),
  ).toBeCloseTo(344, 0);
});

test('a trip across the date line is short', () => {
  expect(getDistanceKm({ homeLat: 0, homeLng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(
    111,
    0,
  );
});

test('a referee without a home location is assumed to make the mean trip', () => {
  const referees = [0, 2, null].map((homeLat) => ({ homeLat, homeLng: 0 }));

  expect(estimateTrips(referees, { lat: 0, lng: 0 }).tripsKm[2]).toBeCloseTo(111, 0);
});
