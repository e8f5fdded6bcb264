import { escapeMarkdown } from './escape-markdown';

// Each function takes plain text and escapes it.

export function formatMarkdownHeading(level: number, text: string): string {
  return `${'#'.repeat(level)} ${escapeMarkdown(text)}`;
}

export function formatMarkdownList(items: readonly string[]): string {
  return items.map((item) => `- ${escapeMarkdown(item)}`).join('\n');
}

function formatTableRow(cells: readonly string[]): string {
  return `| ${cells.map(escapeMarkdown).join(' | ')} |`;
}

export function formatMarkdownTable(
  headers: readonly string[],
  rows: readonly (readonly string[])[],
): string {
  const delimiterRow = `|${' --- |'.repeat(headers.length)}`;
  return [formatTableRow(headers), delimiterRow, ...rows.map(formatTableRow)].join('\n');
}
