import {setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import {type ComponentType, useEffect, useEffectEvent} from 'react';
import {View} from 'react-native';
import type {MapViewProps} from '../../views';
import {MapboxMapView} from './MapboxMapView';

function BlankMapView({style, onLoadError}: MapViewProps) {
  const reportLoadError = useEffectEvent(() => onLoadError?.());
  useEffect(() => reportLoadError(), []);
  return <View style={style} />;
}

/** The Mapbox SDK throws when it creates a map without a token, which `setTelemetryEnabled` also does on Android. */
export function createMapView(accessToken: string | undefined): ComponentType<MapViewProps> {
  if (!accessToken) {
    return BlankMapView;
  }
  void setAccessToken(accessToken);
  setTelemetryEnabled(false);
  return MapboxMapView;
}
