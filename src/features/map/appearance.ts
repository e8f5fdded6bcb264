import type { SignalLevel } from '@/lib/analysis/topology/link-quality';
import type { MapEdge, NodeStatus } from '@/lib/map/graph';
import type { Grade } from '@/lib/model/grade';
import { colors, getGradeColor, SIGNAL_COLORS } from '@/src/design-system/colors';

export const DIMMED_OPACITY = 0.24;

interface NodeAppearance {
  color: string;
  /** Drawn inside the orb, so that colour never carries the status alone. */
  glyph: string;
  /** An orb that does not glow is also faded. */
  glowing: boolean;
}

function getGradeAppearance(grade: Grade): NodeAppearance {
  return { color: getGradeColor(grade), glyph: grade, glowing: true };
}

export const NODE_APPEARANCES: Record<NodeStatus, NodeAppearance> = {
  A: getGradeAppearance('A'),
  B: getGradeAppearance('B'),
  C: getGradeAppearance('C'),
  D: getGradeAppearance('D'),
  F: getGradeAppearance('F'),
  not_measured: { color: colors.unknownText, glyph: '–', glowing: true },
  offline: { color: colors.error, glyph: '×', glowing: false },
  unidentified: { color: colors.unknownText, glyph: '?', glowing: false },
  unplugged: { color: colors.textStrong, glyph: '×', glowing: false },
  cut_off: { color: colors.error, glyph: '!', glowing: true },
  rerouted: { color: colors.information, glyph: '→', glowing: true },
  uncertain: { color: colors.caution, glyph: '?', glowing: true },
};

interface EdgeAppearance {
  color: string;
  /** In map units. */
  width: number;
  opacity: number;
}

/** A weak link is thin but bright, since it is the one that the user looks for. */
const LEVEL_STROKES: Record<SignalLevel, Omit<EdgeAppearance, 'color'>> = {
  strong: { width: 3.6, opacity: 0.9 },
  good: { width: 2.8, opacity: 0.75 },
  fair: { width: 2.1, opacity: 0.7 },
  weak: { width: 1.7, opacity: 1 },
  unknown: { width: 1.7, opacity: 0.6 },
};

export function getEdgeAppearance({
  level,
  usage,
}: Pick<MapEdge, 'level' | 'usage'>): EdgeAppearance {
  if (usage === 'last_known') return { color: SIGNAL_COLORS.unknown, ...LEVEL_STROKES.unknown };
  const stroke = usage === 'spare' ? { width: 1.1, opacity: 0.4 } : LEVEL_STROKES[level];
  return { color: SIGNAL_COLORS[level], ...stroke };
}
