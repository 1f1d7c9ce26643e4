import type {Context} from '../../context.ts';
import {findEditableLocations, findLocationDetail} from './detailQueries.ts';
import type {Location, LocationSummary} from './schemas.ts';
import {assertLocationFound} from './service.ts';

export async function getLocationDetail(
  {database, clock, config}: Context,
  userId: string,
  locationId: string,
): Promise<Location> {
  const detail = await findLocationDetail(database, {locationId, userId, now: clock.now()});
  assertLocationFound(detail);
  // Coordinates lead to the courts themselves, which often have no street address.
  const destination = encodeURIComponent(`${detail.lat},${detail.lon}`);
  return {
    ...detail,
    // PostgreSQL writes a JSON timestamp in the session's time zone.
    checkIns: detail.checkIns.map(checkIn => ({
      ...checkIn,
      at: new Date(checkIn.at).toISOString(),
    })),
    directionsUrls: {
      apple: `https://maps.apple.com/?daddr=${destination}`,
      google: `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
    },
    shareUrl: `${config.publicUrl}/open/locations/${detail.id}`,
  };
}

export function listOwnLocations(
  {database, clock}: Context,
  userId: string,
): Promise<LocationSummary[]> {
  return findEditableLocations(database, {userId, now: clock.now()});
}
