import { describeOmittedItems } from '@/lib/wording/assistant';
import type { FactSection } from '@/lib/wording/facts/fact-section';

export const ITEM_PREFIX = '• ';

/** A section with as many of its items as fit. */
export interface FittedSection {
  section: FactSection;
  items: string[];
}

export function isCut({ section, items }: FittedSection): boolean {
  return items.length < section.itemCount;
}

/** The summary, the items and, for a cut list, a line that says so. */
export function listSectionLines(fitted: FittedSection): string[] {
  const { section, items } = fitted;
  return [
    section.summary,
    ...items.map((item) => ITEM_PREFIX + item),
    ...(isCut(fitted) ? [describeOmittedItems(section.itemCount - items.length)] : []),
  ];
}

/**
 * Fits tiers of sections into `maxLength` characters. Every summary comes first, then the items of
 * one tier after another. Within a tier, sections are filled round-robin, so one long list cannot exclude the rest.
 */
export function fitSections(tiers: readonly FactSection[][], maxLength: number): FittedSection[] {
  let remainingLength = maxLength;
  const reserveLength = (length: number): boolean => {
    if (length > remainingLength) return false;
    remainingLength -= length;
    return true;
  };
  const addNextItem = ({ section, items }: FittedSection): boolean => {
    if (items.length === section.maxItemCount) return false;
    const item = section.describeItem(items.length);
    const fits = reserveLength(ITEM_PREFIX.length + item.length + 1);
    if (fits) items.push(item);
    return fits;
  };

  const summaries = new Set<string>();
  const addSummary = (fitted: FittedSection): boolean => {
    const isRepeat = summaries.has(fitted.section.summary);
    summaries.add(fitted.section.summary);
    return !isRepeat && reserveLength(listSectionLines(fitted).join('\n').length + 1);
  };

  const fittedTiers = tiers.map((sections) =>
    sections.map((section): FittedSection => ({ section, items: [] })).filter(addSummary),
  );
  for (let growing of fittedTiers) {
    while (growing.length > 0) growing = growing.filter(isCut).filter(addNextItem);
  }
  return fittedTiers.flat();
}
