import {
  type PointerEvent,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import {View} from 'react-native';
import type {Coordinates, MapViewProps} from '../../src/services';
import {drawBasemap, type Point, project, unproject} from './basemap';

const IDLE_DELAY_MS = 120;
const DRAG_THRESHOLD = 4;

/** Follows the pointer of `event` until it is released. */
function trackDrag(
  event: PointerEvent,
  onMove: (offset: Point) => void,
  onEnd: (offset: Point | undefined) => void,
) {
  let offset: Point | undefined;
  const controller = new AbortController();
  const {signal} = controller;
  window.addEventListener(
    'pointermove',
    ({clientX, clientY}) => {
      const movement = {x: clientX - event.clientX, y: clientY - event.clientY};
      if (offset || Math.hypot(movement.x, movement.y) > DRAG_THRESHOLD) {
        offset = movement;
        onMove(offset);
      }
    },
    {signal},
  );
  window.addEventListener(
    'pointerup',
    () => {
      controller.abort();
      onEnd(offset);
    },
    {signal},
  );
}

function Marker({
  point,
  anchor,
  children,
}: {
  point: Point;
  anchor: 'center' | 'bottom';
  children: ReactNode;
}) {
  return (
    <div className={`map-marker ${anchor}`} style={{left: point.x, top: point.y}}>
      {children}
    </div>
  );
}

/** A canvas map that pans by dragging and zooms with the wheel. */
export function FakeMapView({
  style,
  colorScheme,
  camera,
  isInteractive,
  insets,
  markers,
  draggablePin,
  onRegionChange,
  onPress,
  onLoadError,
}: MapViewProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const [size, setSize] = useState({width: 0, height: 0});
  const [view, setView] = useState(camera);
  const [pinOffset, setPinOffset] = useState({x: 0, y: 0});
  const [hasTiles] = useState(window.device.settings.areTilesAvailable);
  useEffect(() => setView(camera), [camera]);

  const center = project(view, view.zoom);
  const originX = center.x - size.width / 2;
  const originY = center.y - (size.height + (insets?.top ?? 0) - (insets?.bottom ?? 0)) / 2;
  const toCoordinates = ({x, y}: Point) => unproject({x: x + originX, y: y + originY}, view.zoom);
  const toPoint = (coordinates: Coordinates, offset: Point = {x: 0, y: 0}) => {
    const {x, y} = project(coordinates, view.zoom);
    return {x: x - originX + offset.x, y: y - originY + offset.y};
  };

  const reportRegion = useEffectEvent(() => {
    const northWest = toCoordinates({x: 0, y: 0});
    const southEast = toCoordinates({x: size.width, y: size.height});
    onRegionChange?.({
      ...view,
      bounds: {
        north: northWest.lat,
        west: northWest.lon,
        south: southEast.lat,
        east: southEast.lon,
      },
    });
  });
  const reportLoadError = useEffectEvent(() => onLoadError?.());
  useEffect(() => (hasTiles ? undefined : reportLoadError()), [hasTiles]);
  useEffect(() => {
    const context = canvas.current?.getContext('2d');
    if (!context || size.width === 0) {
      return undefined;
    }
    context.setTransform(devicePixelRatio, 0, 0, devicePixelRatio, 0, 0);
    if (hasTiles) {
      drawBasemap(context, {x: originX, y: originY}, view, colorScheme);
    }
    const timer = setTimeout(() => reportRegion(), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [colorScheme, hasTiles, originX, originY, size, view]);

  function startPan(event: PointerEvent) {
    const pressedPoint = {x: event.nativeEvent.offsetX, y: event.nativeEvent.offsetY};
    trackDrag(
      event,
      ({x, y}) => setView({...view, ...unproject({x: center.x - x, y: center.y - y}, view.zoom)}),
      offset => offset || onPress?.(toCoordinates(pressedPoint)),
    );
  }

  function startPinDrag(event: PointerEvent) {
    trackDrag(event, setPinOffset, offset => {
      setPinOffset({x: 0, y: 0});
      if (offset) {
        draggablePin?.onDragEnd(toCoordinates(toPoint(draggablePin, offset)));
      }
    });
  }

  const isInView = ({x, y}: Point) =>
    x > -30 && y > -30 && x < size.width + 30 && y < size.height + 60;
  return (
    <View
      style={style}
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 && setSize({width: layout.width, height: layout.height})
      }>
      <div
        className="map"
        data-testid="map"
        onWheel={event =>
          isInteractive &&
          setView({...view, zoom: Math.min(19, Math.max(5, view.zoom - event.deltaY / 200))})
        }>
        <canvas
          ref={canvas}
          width={size.width * devicePixelRatio}
          height={size.height * devicePixelRatio}
          onPointerDown={isInteractive ? startPan : undefined}
        />
        {markers
          .filter(marker => isInView(toPoint(marker)))
          .map(marker => (
            <Marker key={marker.id} point={toPoint(marker)} anchor={marker.anchor}>
              {marker.element}
            </Marker>
          ))}
        {draggablePin && (
          <Marker point={toPoint(draggablePin, pinOffset)} anchor="bottom">
            <div data-testid="draggable-pin" onPointerDown={startPinDrag}>
              {draggablePin.element}
            </div>
          </Marker>
        )}
      </div>
    </View>
  );
}
