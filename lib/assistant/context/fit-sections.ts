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

/** Counts a line break after each line. */
export function measureSections(sections: readonly FittedSection[]): number {
  return sections.flatMap(listSectionLines).reduce((total, line) => total + line.length + 1, 0);
}

/**
 * Fits `sections` into `maxLength` characters. Summaries come first. The sections then take turns
 * to add an item, so that one long list cannot exclude the others.
 */
export function fitSections(sections: readonly FactSection[], maxLength: number): FittedSection[] {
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

  const fitted = sections
    .map((section): FittedSection => ({ section, items: [] }))
    .filter((emptySection) => reserveLength(measureSections([emptySection])));
  let growing = fitted;
  while (growing.length > 0) growing = growing.filter(isCut).filter(addNextItem);
  return fitted;
}
