import {
  calculateDistanceMeters,
  METERS_PER_DEGREE_LATITUDE,
  type Position,
} from '../locations/distance.ts';

/** The length of a degree of longitude relative to one of latitude at 54° N, north of the whole region. */
const MIN_LONGITUDE_SCALE = Math.cos((54 * Math.PI) / 180);

/** An in-memory grid that finds the items within `radiusMeters` of a position in or near the Netherlands and Belgium. */
export class PositionIndex<Item extends Position> {
  private readonly cells = new Map<string, Set<Item>>();

  constructor(
    private readonly radiusMeters: number,
    items: Item[],
  ) {
    for (const item of items) {
      const key = this.getCellKey(item);
      this.cells.set(key, (this.cells.get(key) ?? new Set<Item>()).add(item));
    }
  }

  /** Returns false when `item` is not in the index. */
  delete(item: Item): boolean {
    return this.cells.get(this.getCellKey(item))?.delete(item) ?? false;
  }

  hasWithinRadius(position: Position): boolean {
    return !this.iterateWithinRadius(position).next().done;
  }

  findWithinRadius(position: Position): Item[] {
    return [...this.iterateWithinRadius(position)];
  }

  private *iterateWithinRadius(position: Position): Generator<Item> {
    for (const rowOffset of [0, -1, 1]) {
      for (const columnOffset of [0, -1, 1]) {
        for (const item of this.cells.get(this.getCellKey(position, rowOffset, columnOffset)) ??
          []) {
          if (calculateDistanceMeters(position, item) <= this.radiusMeters) {
            yield item;
          }
        }
      }
    }
  }

  private getCellKey({lat, lon}: Position, rowOffset = 0, columnOffset = 0): string {
    const cellsPerDegree = METERS_PER_DEGREE_LATITUDE / this.radiusMeters;
    const row = Math.floor(lat * cellsPerDegree) + rowOffset;
    const column = Math.floor(lon * cellsPerDegree * MIN_LONGITUDE_SCALE) + columnOffset;
    return `${row},${column}`;
  }
}

export function findNearest<Item extends Position>(
  items: Item[],
  position: Position,
): Item | undefined {
  let nearestItem: Item | undefined;
  let nearestDistance = Infinity;
  for (const item of items) {
    const distance = calculateDistanceMeters(position, item);
    if (distance < nearestDistance) {
      nearestItem = item;
      nearestDistance = distance;
    }
  }
  return nearestItem;
}
