import {PositionIndex} from '../geocoding/positionIndex.ts';
import {reverseGeocode} from '../geocoding/service.ts';
import type {Position} from '../locations/distance.ts';
import {type LocationInput, MAX_COURT_COUNT} from '../locations/schemas.ts';
import type {Pitch} from './pitch.ts';

export const MERGE_DISTANCE_METERS = 50;

const MAX_NAME_LENGTH = 80;

/** Groups the pitches that are connected by steps of at most 50 m. Groups and their pitches keep the file's order. */
export function groupPitches(pitches: Pitch[]): Pitch[][] {
  const ungroupedPitches = new PositionIndex(MERGE_DISTANCE_METERS, pitches);
  const groups: Pitch[][] = [];
  for (const firstPitch of pitches) {
    if (!ungroupedPitches.delete(firstPitch)) {
      continue;
    }
    const group = [firstPitch];
    // The loop also visits the pitches that it appends.
    for (const pitch of group) {
      for (const neighbor of ungroupedPitches.findWithinRadius(pitch)) {
        ungroupedPitches.delete(neighbor);
        group.push(neighbor);
      }
    }
    groups.push(group.sort((left, right) => left.rowNumber - right.rowNumber));
  }
  return groups;
}

function calculateSum(pitches: Pitch[], field: 'lat' | 'lon' | 'courtCount'): number {
  return pitches.reduce((sum, pitch) => sum + pitch[field], 0);
}

export function calculateCentroid(pitches: Pitch[]): Position {
  return {
    lat: Number((calculateSum(pitches, 'lat') / pitches.length).toFixed(7)),
    lon: Number((calculateSum(pitches, 'lon') / pitches.length).toFixed(7)),
  };
}

/** Ignores missing values. A tie goes to the value that reached its count first. */
function findMostCommon<Value>(values: (Value | undefined)[]): Value | undefined {
  const counts = new Map<Value | undefined, number>([[undefined, 0]]);
  let mostCommon: Value | undefined;
  for (const value of values.filter(candidate => candidate !== undefined)) {
    const count = (counts.get(value) ?? 0) + 1;
    if (count > (counts.get(mostCommon) ?? 0)) {
      mostCommon = value;
    }
    counts.set(value, count);
  }
  return mostCommon;
}

/** Returns undefined when the position does not lie in or near the country that the pitches name. */
export function mergePitches(pitches: Pitch[]): LocationInput | undefined {
  const pickValue = <Field extends keyof Pitch>(field: Field) =>
    findMostCommon(pitches.map(pitch => pitch[field]));
  const position = calculateCentroid(pitches);
  const postcode = pickValue('postcode');
  const givenCity = pickValue('city');
  const hasDutchPostcode = postcode?.includes(' ');
  const place = reverseGeocode(position, {
    countryCode: hasDutchPostcode ? 'NL' : pickValue('country'),
    city: givenCity,
  });
  if (!place) {
    return undefined;
  }
  const city = givenCity ?? place.name;
  const street = pickValue('street') ?? city;
  const houseNumber = pitches.find(
    pitch => pitch.street === street && pitch.houseNumber,
  )?.houseNumber;
  return {
    name: pickValue('name') ?? [...street].slice(0, MAX_NAME_LENGTH).join(''),
    address: houseNumber ? `${street} ${houseNumber}` : street,
    postcode: postcode ?? place.postcode ?? '',
    city,
    countryCode: place.countryCode,
    ...position,
    courtCount: Math.min(MAX_COURT_COUNT, calculateSum(pitches, 'courtCount')),
    surface: pickValue('surface') ?? 'other',
    isClub: pitches.some(pitch => pitch.isClub),
  };
}
