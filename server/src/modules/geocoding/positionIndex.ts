import {METERS_PER_DEGREE_LATITUDE, type Position} from '../locations/distance.ts';

/** The cells are wide enough up to this latitude, which is north of the whole region. */
const MAX_LATITUDE = 54;
const CELLS_PER_ROW = 2 ** 24;
const NEIGHBOR_KEY_OFFSETS = [0, -CELLS_PER_ROW, CELLS_PER_ROW].flatMap(key => [
  key,
  key - 1,
  key + 1,
]);

/** The length of a degree of longitude relative to a degree of latitude. */
function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** In degrees of latitude, squared. A planar distance is within 0.1% at 15 km, and much cheaper than a spherical one. */
function calculateSquaredDistance(from: Position, to: Position, longitudeScale: number): number {
  const northOffset = to.lat - from.lat;
  const eastOffset = (to.lon - from.lon) * longitudeScale;
  return northOffset * northOffset + eastOffset * eastOffset;
}

/** An in-memory grid that finds the items within `radiusMeters` of a position in or near the Netherlands and Belgium. */
export class PositionIndex<Item extends Position> {
  private readonly cells = new Map<number, Set<Item>>();
  private readonly radiusDegrees: number;

  constructor(radiusMeters: number, items: Item[]) {
    this.radiusDegrees = radiusMeters / METERS_PER_DEGREE_LATITUDE;
    for (const item of items) {
      const key = this.getCellKey(item);
      this.cells.set(key, (this.cells.get(key) ?? new Set<Item>()).add(item));
    }
  }

  /** Returns false when `item` is not in the index. */
  delete(item: Item): boolean {
    return this.cells.get(this.getCellKey(item))?.delete(item) ?? false;
  }

  findWithinRadius(position: Position): Item[] {
    const items: Item[] = [];
    this.visitWithinRadius(position, item => items.push(item));
    return items;
  }

  /** Considers only the items within the radius. */
  findNearest(position: Position, isEligible?: (item: Item) => boolean): Item | undefined {
    let nearestItem: Item | undefined;
    let nearestDistance = Infinity;
    this.visitWithinRadius(position, (item, squaredDistance) => {
      if (squaredDistance < nearestDistance && (!isEligible || isEligible(item))) {
        nearestItem = item;
        nearestDistance = squaredDistance;
      }
    });
    return nearestItem;
  }

  private visitWithinRadius(
    position: Position,
    visit: (item: Item, squaredDistance: number) => void,
  ): void {
    const key = this.getCellKey(position);
    const longitudeScale = getLongitudeScale(position.lat);
    const squaredRadius = this.radiusDegrees ** 2;
    for (const keyOffset of NEIGHBOR_KEY_OFFSETS) {
      for (const item of this.cells.get(key + keyOffset) ?? []) {
        const squaredDistance = calculateSquaredDistance(position, item, longitudeScale);
        if (squaredDistance <= squaredRadius) {
          visit(item, squaredDistance);
        }
      }
    }
  }

  private getCellKey({lat, lon}: Position): number {
    const row = Math.floor(lat / this.radiusDegrees);
    const column = Math.floor((lon * getLongitudeScale(MAX_LATITUDE)) / this.radiusDegrees);
    return row * CELLS_PER_ROW + column;
  }
}
