const LINE_BREAKS_AND_CONTROLS = /[\0-\x1f\x7f-\x9f\u2028\u2029\u202a-\u202e\u2066-\u2069]+/g;
/** Inline syntax, and the parts of a URL or mail address that trigger an automatic link. */
const INLINE_SYNTAX = /[\\`*_[\]|~#$^@&<>]|:\/\/|www\./gi;
const LEADING_BLOCK_MARKER = /^(?:[-+=]|\d+[.)](?= |$))/;

/** Some Markdown dialects ignore a backslash before these. */
const HTML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

function escapeLastCharacter(syntax: string): string {
  return HTML_ENTITIES[syntax] ?? `${syntax.slice(0, -1)}\\${syntax.slice(-1)}`;
}

/** Returns one line that renders as `text` in a paragraph, heading, list item or table cell. */
export function escapeMarkdown(text: string): string {
  return text
    .replace(LINE_BREAKS_AND_CONTROLS, ' ')
    .trim()
    .replace(INLINE_SYNTAX, escapeLastCharacter)
    .replace(LEADING_BLOCK_MARKER, escapeLastCharacter);
}
