import {useState} from 'react';
import type {Coordinates, MapCamera} from 'services';

const COUNTRY_CAMERA: MapCamera = {lat: 51.5, lon: 4.9, zoom: 6};
const SUGGESTION_ZOOM = 14;
const EXACT_ZOOM = 17;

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

  function centerOn({lat, lon}: Coordinates, zoom: number) {
    setCoordinates({lat, lon});
    setCamera({lat, lon, zoom});
  }

  return {
    camera,
    coordinates,
    isConfirmed: source !== 'suggestion',
    isAtPosition: source === 'position',
    suggest: (place: Coordinates | undefined) => place && centerOn(place, SUGGESTION_ZOOM),
    toggleConfirmation: () => setSource(source === 'suggestion' ? 'player' : 'suggestion'),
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
