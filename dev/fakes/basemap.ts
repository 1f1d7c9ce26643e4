import basemapText from '../assets/basemap.geojson?raw';
import type {Coordinates, MapCamera} from '../../src/services';

export interface Point {
  x: number;
  y: number;
}

interface BasemapFeature {
  properties: {layer: string};
  geometry: {coordinates: unknown[]};
}

const TILE_SIZE = 512;
const PALETTES = {
  dark: {water: '#0C1A2B', land: '#131418', line: '#2A2C35', park: '#122217'},
  light: {water: '#BBD8EA', land: '#EEEBE3', line: '#FFFFFF', park: '#D0E4C6'},
};

/** Web Mercator, in pixels at `zoom`. */
export function project({lat, lon}: Coordinates, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    x: (lon / 360 + 0.5) * worldSize,
    y: (0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * worldSize,
  };
}

export function unproject({x, y}: Point, zoom: number): Coordinates {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    lon: (x / worldSize - 0.5) * 360,
    lat: (Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI)) * 180) / Math.PI,
  };
}

function listLines(coordinates: unknown[]): [number, number][][] {
  const isLine = typeof (coordinates[0] as unknown[] | undefined)?.[0] === 'number';
  return isLine
    ? [coordinates as [number, number][]]
    : coordinates.flatMap(part => listLines(part as unknown[]));
}

const lines = (JSON.parse(basemapText).features as BasemapFeature[]).flatMap(
  ({properties, geometry}) =>
    listLines(geometry.coordinates).map(line => ({
      layer: properties.layer,
      points: line.map(([lon, lat]) => project({lat, lon}, 0)),
    })),
);

/** The basemap has no streets, so close up a schematic grid shows scale and movement. */
function drawStreetGrid(
  context: CanvasRenderingContext2D,
  origin: Point,
  zoom: number,
  palette: typeof PALETTES.dark,
) {
  const angle = -0.33;
  const blockSize = 2 ** (Math.min(14, Math.max(12, Math.floor(zoom))) + (zoom % 1) - 8);
  const center = {
    x: Math.round((origin.x * Math.cos(angle) + origin.y * Math.sin(angle)) / blockSize),
    y: Math.round((origin.y * Math.cos(angle) - origin.x * Math.sin(angle)) / blockSize),
  };
  const range = Math.ceil(1100 / blockSize) + 2;
  context.translate(
    center.x * blockSize * Math.cos(angle) - center.y * blockSize * Math.sin(angle) - origin.x,
    center.x * blockSize * Math.sin(angle) + center.y * blockSize * Math.cos(angle) - origin.y,
  );
  context.rotate(angle);
  context.fillStyle = palette.park;
  for (let column = -range; column <= range; column++) {
    for (let row = -range; row <= range; row++) {
      if (((center.x + column) * 7 + (center.y + row) * 13) % 37 === 0) {
        context.fillRect(column * blockSize, row * blockSize, blockSize * 2, blockSize);
      }
    }
  }
  context.fillStyle = palette.line;
  const length = 2 * range * blockSize;
  for (let index = -range; index <= range; index++) {
    context.fillRect(
      index * blockSize,
      -length / 2,
      (center.x + index) % 4 === 0 ? 5 : 1.5,
      length,
    );
    context.fillRect(
      -length / 2,
      index * blockSize,
      length,
      (center.y + index) % 5 === 0 ? 5 : 1.5,
    );
  }
}

/** Draws the area whose top left corner is the projected point `origin`. */
export function drawBasemap(
  context: CanvasRenderingContext2D,
  origin: Point,
  {zoom}: MapCamera,
  colorScheme: 'dark' | 'light',
) {
  const palette = PALETTES[colorScheme];
  const isStreetLevel = zoom >= 10.5;
  context.fillStyle = isStreetLevel ? palette.land : palette.water;
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
  if (isStreetLevel) {
    drawStreetGrid(context, origin, zoom, palette);
    return;
  }
  context.fillStyle = palette.land;
  for (const {layer, points} of lines) {
    context.beginPath();
    points.forEach(({x, y}) => context.lineTo(x * 2 ** zoom - origin.x, y * 2 ** zoom - origin.y));
    context.strokeStyle = layer.startsWith('river') ? palette.water : palette.line;
    if (layer === 'land') {
      context.fill();
    }
    context.stroke();
  }
}
