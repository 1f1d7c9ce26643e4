import type {MapState} from '@rnmapbox/maps';
import {useEffect, useRef} from 'react';
import type {MapRegion, MapViewProps} from '../../views';
import {convertToCoordinates} from './coordinates';

const IDLE_DELAY_MS = 150;

function convertToRegion({properties: {center, zoom, bounds}}: MapState): MapRegion {
  const {lat: north, lon: east} = convertToCoordinates(bounds.ne);
  const {lat: south, lon: west} = convertToCoordinates(bounds.sw);
  return {...convertToCoordinates(center), zoom, bounds: {north, south, east, west}};
}

/**
 * Returns a handler for camera events that reports each new region once the camera rests.
 * Mapbox's own idle event is not enough: it waits for all tiles, and never fires offline.
 */
export function useRegionReporter(onRegionChange: MapViewProps['onRegionChange']) {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const reportedRegionJson = useRef<string>(undefined);
  const latestListener = useRef(onRegionChange);
  useEffect(() => {
    latestListener.current = onRegionChange;
  });
  useEffect(() => () => clearTimeout(timer.current), []);

  return (state: MapState) => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      const region = convertToRegion(state);
      const regionJson = JSON.stringify(region);
      if (regionJson !== reportedRegionJson.current) {
        reportedRegionJson.current = regionJson;
        latestListener.current?.(region);
      }
    }, IDLE_DELAY_MS);
  };
}
