import { escapeMarkdown } from '@/lib/export/escape-markdown';
import { describeOutlineEntry } from '@/lib/wording/map';

import type { OutlineEntry } from './outline';

function writeEntry(entry: OutlineEntry): string {
  const title = escapeMarkdown(entry.title);
  const description = escapeMarkdown(describeOutlineEntry(entry));
  if (entry.depth === 0) return `\n## ${title}\n\n${description}\n`;
  return `${'  '.repeat(entry.depth - 1)}- **${title}**: ${description}`;
}

/** An outline as Markdown: a section for each heading, with its devices as a nested list. */
export function writeOutlineReport(
  title: string,
  subtitle: string,
  entries: readonly OutlineEntry[],
): string {
  return [`# ${title}`, '', subtitle, ...entries.map(writeEntry), ''].join('\n');
}
