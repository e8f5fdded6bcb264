import {
  type Circle,
  getNearestPointInRect,
  getPolarPoint,
  type Point,
  type Rect,
  type Size,
} from '../geometry';
import { getItem } from '../get-item';
import type { MapNode } from '../graph';
import { isNodeDimmed, type MapScene } from '../scene';
import type { LabelPlacer } from './label-placer';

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
  borderRouter: { rank: 0, minRadius: 0, maxCalloutGap: 260 },
  highlighted: { rank: 1, minRadius: 3, maxCalloutGap: 40 },
  culprit: { rank: 2, minRadius: 3, maxCalloutGap: 20 },
  router: { rank: 3, minRadius: 6, maxCalloutGap: 0 },
  endDevice: { rank: 4, minRadius: 9, maxCalloutGap: 0 },
  unidentified: { rank: 5, minRadius: 10, maxCalloutGap: 0 },
  dimmed: { rank: 6, minRadius: 20, maxCalloutGap: 0 },
} satisfies Record<string, LabelRule>;

/** From this radius the user has zoomed in to read names, so any node may have a callout. */
const CLOSE_UP_RADIUS = 20;
const CLOSE_UP_CALLOUT_GAP = 60;

function getLabelRule(scene: MapScene, { index, symbol }: MapNode): LabelRule {
  if (symbol.kind === 'border_router') return LABEL_RULES.borderRouter;
  if (scene.highlightedIndexes.has(index)) return LABEL_RULES.highlighted;
  if (isNodeDimmed(scene, index)) return LABEL_RULES.dimmed;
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

interface NodeLabelOptions {
  /** Parallel to the scene's nodes, in points. */
  circles: readonly Circle[];
  placer: LabelPlacer;
  measureLabel: MeasureLabel;
  getText: (node: MapNode) => string;
}

/** Names as many nodes as there is room for, the most important first. */
export function placeNodeLabels(
  scene: MapScene,
  { circles, placer, measureLabel, getText }: NodeLabelOptions,
): PlacedLabel[] {
  return scene.nodes
    .map((node) => ({
      node,
      circle: getItem(circles, node.index),
      rule: getLabelRule(scene, node),
    }))
    .filter(({ circle, rule }) => circle.radius >= rule.minRadius && placer.isInArea(circle))
    .sort((first, second) => first.rule.rank - second.rule.rank)
    .flatMap(({ node, circle, rule }): PlacedLabel[] => {
      const content = { text: getText(node), variant: getLabelVariant(scene, node) };
      const size = measureLabel(content);
      const closeUpGap = circle.radius >= CLOSE_UP_RADIUS ? CLOSE_UP_CALLOUT_GAP : 0;
      const adjacentRect = placer.reserveAdjacentRect(circle, size);
      const rect =
        adjacentRect ??
        placer.reserveCalloutRect(circle, size, Math.max(rule.maxCalloutGap, closeUpGap));
      if (!rect) return [];
      const pivot = getNearestPointInRect(rect, circle);
      const angle = Math.atan2(pivot.y - circle.y, pivot.x - circle.x);
      const calloutStart = adjacentRect ? null : getPolarPoint(circle, circle.radius, angle);
      return [{ content, nodeIndex: node.index, rect, pivot, calloutStart }];
    });
}
