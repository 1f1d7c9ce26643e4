import {expect, test} from 'vitest';
import {calculateDistanceMeters} from '../../src/modules/locations/distance.ts';

test.each([
  ['a degree of the equator', {lat: 0, lon: 0}, {lat: 0, lon: 1}, 111_319],
  ['a quarter meridian', {lat: 0, lon: 5}, {lat: 90, lon: 5}, 10_001_966],
  ['a degree across the antimeridian', {lat: 0, lon: 179.5}, {lat: 0, lon: -179.5}, 111_319],
  ['the way to the antipode', {lat: 52, lon: 5}, {lat: -52, lon: -175}, 20_003_931],
])('%s is within 0.6 percent of its WGS84 length', (_, from, to, expectedMeters) => {
  expect(Math.abs(calculateDistanceMeters(from, to) / expectedMeters - 1)).toBeLessThan(0.006);
});
