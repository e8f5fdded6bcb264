import { escapeMarkdown } from '@/lib/export/escape-markdown';
import { NOT_MEASURED } from '@/lib/wording/format';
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
  const lines = entries.length > 0 ? entries.map(writeEntry) : ['', NOT_MEASURED];
  return [`# ${title}`, '', subtitle, ...lines, ''].join('\n');
}
