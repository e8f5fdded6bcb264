import { CollisionGrid } from '../collision-grid';
import {
  type Circle,
  expandRect,
  getCircleBounds,
  getRectCenter,
  getUnionBounds,
  listRingPoints,
  type Rect,
} from '../geometry';
import { getItem } from '../get-item';
import { type MapGraph, type MapIsland, type MapLayout, type MapNode, NODE_RADII } from '../graph';
import { CHILD_SPACING, FIRST_RING_OFFSET, getSlotCount } from './child-rings';
import { addFrames, canTileFrames, getMinimalFrame } from './island-frames';

const SEARCH_RING_COUNT = 24;
const END_DEVICE_CLEARANCE = 2;
const ROUTER_CLEARANCE = 12;

/** A layout under construction, to which nodes are added without moving any other. */
export class PartialLayout {
  private readonly circlesByIndex = new Map<number, Circle>();
  private readonly contentByIsland = new Map<MapIsland, Rect>();
  private readonly grid = new CollisionGrid();

  constructor(
    private readonly graph: MapGraph,
    private readonly unitsPerPoint: number,
  ) {}

  private getContentWith(island: MapIsland, circle: Circle): Rect {
    const bounds = getCircleBounds(circle);
    return getUnionBounds([this.contentByIsland.get(island) ?? bounds, bounds]);
  }

  private canFrameIslands(contentByIsland: ReadonlyMap<MapIsland, Rect>): boolean {
    const frames = [...contentByIsland].map(([island, content]) =>
      getMinimalFrame(island, content, this.unitsPerPoint),
    );
    return canTileFrames(frames, this.unitsPerPoint);
  }

  private isFree(circle: Circle, island: MapIsland, clearance: number): boolean {
    return (
      !this.grid.hasOverlap(expandRect(getCircleBounds(circle), clearance)) &&
      this.canFrameIslands(
        new Map(this.contentByIsland).set(island, this.getContentWith(island, circle)),
      )
    );
  }

  /** Its next hop or a neighbour on the island, else the island's centre, else below the map. */
  private findSearchOrigin(node: MapNode, island: MapIsland): Circle {
    const { nodes, edges } = this.graph;
    const neighborIndexes = [
      ...edges.filter((edge) => edge.fromIndex === node.index).map((edge) => edge.toIndex),
      ...edges.filter((edge) => edge.toIndex === node.index).map((edge) => edge.fromIndex),
    ].filter((index) => island.nodes.includes(getItem(nodes, index)));
    const [neighbor] = neighborIndexes.flatMap((index) => this.circlesByIndex.get(index) ?? []);
    if (neighbor) return neighbor;

    const content = this.contentByIsland.get(island);
    if (content) return { ...getRectCenter(content), radius: 0 };
    const bounds = getUnionBounds([...this.contentByIsland.values()]);
    return { x: getRectCenter(bounds).x, y: bounds.y + bounds.height, radius: 0 };
  }

  hasIsland(island: MapIsland): boolean {
    return this.contentByIsland.has(island);
  }

  addNodeAt(node: MapNode, island: MapIsland, circle: Circle): void {
    this.circlesByIndex.set(node.index, circle);
    this.contentByIsland.set(island, this.getContentWith(island, circle));
    this.grid.addRect(getCircleBounds(circle));
  }

  /** Adds `node` at the nearest free position. Returns false when there is none. */
  insertNode(node: MapNode, island: MapIsland): boolean {
    const origin = this.findSearchOrigin(node, island);
    const radius = NODE_RADII[node.symbol.kind];
    const clearance = node.symbol.kind === 'end_device' ? END_DEVICE_CLEARANCE : ROUTER_CLEARANCE;
    for (let ring = 0; ring < SEARCH_RING_COUNT; ring++) {
      const ringRadius = origin.radius + FIRST_RING_OFFSET + ring * CHILD_SPACING;
      const circle = listRingPoints(origin, ringRadius, 2 * getSlotCount(ringRadius))
        .map(({ x, y }) => ({ x: Math.floor(x), y: Math.floor(y), radius }))
        .find((candidate) => this.isFree(candidate, island, clearance));
      if (circle) {
        this.addNodeAt(node, island, circle);
        return true;
      }
    }
    return false;
  }

  /** Requires every node to have been added. Returns null when the islands do not form rows. */
  completeLayout(): MapLayout | null {
    if (!this.canFrameIslands(this.contentByIsland)) return null;
    const circles = this.graph.nodes.flatMap(({ index }) => this.circlesByIndex.get(index) ?? []);
    return addFrames(this.graph, circles, this.unitsPerPoint);
  }
}
