import { appendToGroup } from '@/lib/util/collections';

import {
  type Circle,
  getNearestPointInRect,
  getPolarPoint,
  type Point,
  type Rect,
  type Size,
} from '../geometry';
import { getItem } from '../get-item';
import type { MapIsland, MapNode } from '../graph';
import { isNodeDimmed, type MapScene } from '../scene';
import type { EdgeEnd, LabelPlacer, LabelRequest } from './label-placer';

export type LabelVariant = 'title' | 'alert_title' | 'primary' | 'secondary' | 'dimmed';

export interface LabelContent {
  text: string;
  variant: LabelVariant;
  /** In points. Without it, the variant decides. */
  maxWidth?: number;
}

export type MeasureLabel = (content: LabelContent) => Size;

/** All coordinates are in points. */
export interface PlacedLabel {
  content: LabelContent;
  /** Null for a title. */
  nodeIndex: number | null;
  rect: Rect;
  /** The point of `rect` that stays fixed on the map as it is zoomed in. */
  pivot: Point;
  /** Where the line to a label that is not beside its node starts. It ends at `pivot`. */
  calloutStart: Point | null;
}

interface LabelRule {
  /** Lower goes first. */
  rank: number;
  /** A node that is smaller on screen gets no label. */
  minRadius: number;
  maxCalloutGap: number;
}

const LABEL_RULES = {
  borderRouter: { rank: 0, minRadius: 0, maxCalloutGap: 60 },
  focused: { rank: 0, minRadius: 0, maxCalloutGap: 120 },
  highlighted: { rank: 1, minRadius: 3, maxCalloutGap: 40 },
  possibleBorderRouter: { rank: 2, minRadius: 6, maxCalloutGap: 20 },
  culprit: { rank: 3, minRadius: 3.5, maxCalloutGap: 10 },
  router: { rank: 4, minRadius: 5.5, maxCalloutGap: 0 },
  endDevice: { rank: 5, minRadius: 9, maxCalloutGap: 0 },
  unidentified: { rank: 6, minRadius: 10, maxCalloutGap: 0 },
  dimmed: { rank: 7, minRadius: 20, maxCalloutGap: 0 },
} satisfies Record<string, LabelRule>;

/** A border router is always named, if need be this far away and outside its island. */
const FALLBACK_CALLOUT_GAP = 320;
/** The widths to which a border router's name is cut, in turn, when it fits nowhere. */
const FALLBACK_LABEL_WIDTHS = [64, 44, 30];
/** From this radius the user has zoomed in to read names, so any node may have a callout. */
const CLOSE_UP_RADIUS = 20;
const CLOSE_UP_CALLOUT_GAP = 90;

function getLabelRule(scene: MapScene, island: MapIsland, { index, symbol }: MapNode): LabelRule {
  if (symbol.kind === 'border_router') return LABEL_RULES.borderRouter;
  if (index === scene.pathIndexes[0] || symbol.status === 'unplugged') return LABEL_RULES.focused;
  if (scene.highlightedIndexes.has(index)) return LABEL_RULES.highlighted;
  if (isNodeDimmed(scene, index)) return LABEL_RULES.dimmed;
  // A group is a tight grid, whose names are clear only when zoomed in.
  if (island.kind === 'group') return LABEL_RULES.endDevice;
  if (symbol.kind === 'possible_border_router') return LABEL_RULES.possibleBorderRouter;
  if (symbol.severity === 'problem') return LABEL_RULES.culprit;
  if (symbol.status === 'unidentified') return LABEL_RULES.unidentified;
  return symbol.kind === 'end_device' ? LABEL_RULES.endDevice : LABEL_RULES.router;
}

function getLabelVariant(scene: MapScene, { index, symbol }: MapNode): LabelVariant {
  if (isNodeDimmed(scene, index)) return 'dimmed';
  return symbol.kind === 'border_router' || scene.highlightedIndexes.has(index)
    ? 'primary'
    : 'secondary';
}

/** Puts a title in the first of `candidates` that is free. Returns no label when none is. */
export function placeTitle(
  content: LabelContent,
  candidates: readonly Rect[],
  placer: LabelPlacer,
): PlacedLabel[] {
  const rect = placer.reserveRect(candidates);
  if (!rect) return [];
  return [{ content, nodeIndex: null, rect, pivot: { x: rect.x, y: rect.y }, calloutStart: null }];
}

function indexEdgeEnds({ edges }: MapScene, circles: readonly Circle[]): Map<number, EdgeEnd[]> {
  const endsByNode = new Map<number, EdgeEnd[]>();
  edges.forEach(({ fromIndex, toIndex, usage, level }) => {
    if (usage === 'spare') return;
    const from = getItem(circles, fromIndex);
    const to = getItem(circles, toIndex);
    const isWeak = level === 'weak';
    appendToGroup(endsByNode, fromIndex, { x: to.x, y: to.y, isWeak });
    appendToGroup(endsByNode, toIndex, { x: from.x, y: from.y, isWeak });
  });
  return endsByNode;
}

function reserveCallout(placer: LabelPlacer, request: LabelRequest, rule: LabelRule): Rect | null {
  const isCloseUp = request.circle.radius >= CLOSE_UP_RADIUS;
  const rect = placer.reserveCalloutRect(
    request,
    isCloseUp ? CLOSE_UP_CALLOUT_GAP : rule.maxCalloutGap,
  );
  if (rect || rule !== LABEL_RULES.borderRouter) return rect;
  return placer.reserveCalloutRect({ ...request, frame: placer.area }, FALLBACK_CALLOUT_GAP);
}

interface NodeLabelOptions {
  /** Parallel to the scene's nodes, in points. */
  circles: readonly Circle[];
  /** The rectangle in which a node's label must stay. */
  getFrame: (node: MapNode, islandIndex: number) => Rect;
  placer: LabelPlacer;
  measureLabel: MeasureLabel;
  getText: (node: MapNode) => string;
}

/** Names as many nodes as there is room for, the most important first. */
export function placeNodeLabels(
  scene: MapScene,
  { circles, getFrame, placer, measureLabel, getText }: NodeLabelOptions,
): PlacedLabel[] {
  const edgeEndsByNode = indexEdgeEnds(scene, circles);
  return scene.islands
    .flatMap((island, islandIndex) =>
      island.nodes.map((node) => ({
        node,
        circle: getItem(circles, node.index),
        frame: getFrame(node, islandIndex),
        rule: getLabelRule(scene, island, node),
      })),
    )
    .filter(({ circle, rule }) => circle.radius >= rule.minRadius && placer.isInArea(circle))
    .sort(
      (first, second) =>
        first.rule.rank - second.rule.rank || second.circle.radius - first.circle.radius,
    )
    .flatMap(({ node, circle, frame, rule }): PlacedLabel[] => {
      const fallbackWidths = rule === LABEL_RULES.borderRouter ? FALLBACK_LABEL_WIDTHS : [];
      for (const maxWidth of [undefined, ...fallbackWidths]) {
        const content = { text: getText(node), variant: getLabelVariant(scene, node), maxWidth };
        const request = { circle, frame, size: measureLabel(content) };
        const adjacentRect = placer.reserveAdjacentRect(
          request,
          edgeEndsByNode.get(node.index) ?? [],
        );
        const rect = adjacentRect ?? reserveCallout(placer, request, rule);
        if (!rect) continue;
        const pivot = getNearestPointInRect(rect, circle);
        const angle = Math.atan2(pivot.y - circle.y, pivot.x - circle.x);
        const calloutStart = adjacentRect ? null : getPolarPoint(circle, circle.radius, angle);
        return [{ content, nodeIndex: node.index, rect, pivot, calloutStart }];
      }
      return [];
    });
}
