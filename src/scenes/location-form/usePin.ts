import {useState} from 'react';
import {calculateDistanceMeters} from 'data/geometry';
import type {Coordinates, MapCamera} from 'services';

const COUNTRY_CAMERA: MapCamera = {lat: 51.5, lon: 4.9, zoom: 6};
const SUGGESTION_ZOOM = 14;
const EXACT_ZOOM = 17;
/** A pin farther than this from the geocoded address was placed for another address. */
const MAX_ADDRESS_DISTANCE_METERS = 10_000;

/** The gazetteer is accurate to about 1 km, so a suggested pin counts only once the player places or confirms it. */
export function usePin(initialCoordinates: Coordinates | undefined) {
  const [camera, setCamera] = useState<MapCamera>(() =>
    initialCoordinates
      ? {lat: initialCoordinates.lat, lon: initialCoordinates.lon, zoom: EXACT_ZOOM}
      : COUNTRY_CAMERA,
  );
  const [coordinates, setCoordinates] = useState<Coordinates>({lat: camera.lat, lon: camera.lon});
  const [source, setSource] = useState<'suggestion' | 'player' | 'position'>(
    initialCoordinates ? 'player' : 'suggestion',
  );

  const isConfirmed = source !== 'suggestion';

  function centerOn({lat, lon}: Coordinates, zoom: number) {
    setCoordinates({lat, lon});
    setCamera({lat, lon, zoom});
  }

  return {
    camera,
    coordinates,
    isConfirmed,
    isDirty:
      isConfirmed &&
      (coordinates.lat !== initialCoordinates?.lat || coordinates.lon !== initialCoordinates.lon),
    isAtPosition: source === 'position',
    /** Moves the pin to `place`, unless the player has confirmed one near it. */
    suggest(place: Coordinates | null) {
      const isFarFromPlace =
        place && calculateDistanceMeters(place, coordinates) > MAX_ADDRESS_DISTANCE_METERS;
      if (isConfirmed && !isFarFromPlace) {
        centerOn(coordinates, EXACT_ZOOM);
      } else if (place) {
        centerOn(place, SUGGESTION_ZOOM);
        setSource('suggestion');
      }
    },
    toggleConfirmation: () => setSource(isConfirmed ? 'suggestion' : 'player'),
    place(newCoordinates: Coordinates) {
      setCoordinates(newCoordinates);
      setSource('player');
    },
    placeAtPosition(position: Coordinates) {
      centerOn(position, EXACT_ZOOM);
      setSource('position');
    },
  };
}
