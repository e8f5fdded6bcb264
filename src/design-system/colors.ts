import type { SignalLevel } from '@/lib/analysis/topology/link-quality';
import type { Severity } from '@/lib/model/finding';
import type { Grade } from '@/lib/model/grade';

/** `color` is six-digit hex, and `opacity` is 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

const WHITE = '#FFFFFF';
const GREEN = '#00D084';
const AMBER = '#F59E0B';

export const colors = {
  background: '#050816',
  backgroundMiddle: '#080F20',
  raised: '#0E162B',
  scrim: applyOpacity('#000000', 0.65),
  card: applyOpacity(WHITE, 0.035),
  cardBorder: applyOpacity(GREEN, 0.28),
  warningCard: applyOpacity(AMBER, 0.055),
  warningCardBorder: applyOpacity(AMBER, 0.55),
  fill: applyOpacity(WHITE, 0.06),
  divider: applyOpacity(WHITE, 0.1),
  track: applyOpacity(WHITE, 0.18),

  accent: GREEN,
  onAccent: '#03120C',
  information: '#4FC3F7',
  caution: AMBER,
  error: '#FF4D5E',
  unknown: '#64748B',
  unknownText: '#94A3B8',

  textStrong: WHITE,
  text: applyOpacity(WHITE, 0.76),
  textMuted: applyOpacity(WHITE, 0.6),
} as const;

const GRADE_COLORS: Record<Grade, string> = {
  A: colors.accent,
  B: colors.information,
  C: '#FACC15',
  D: colors.caution,
  F: colors.error,
};

export function getGradeColor(grade: Grade | null | undefined): string {
  return grade ? GRADE_COLORS[grade] : colors.unknownText;
}

export const SEVERITY_COLORS: Record<Severity, string> = {
  problem: colors.error,
  warning: colors.caution,
  note: colors.information,
};

export const SIGNAL_COLORS: Record<SignalLevel, string> = {
  strong: colors.accent,
  good: colors.information,
  fair: colors.caution,
  weak: colors.error,
  unknown: colors.unknownText,
};
