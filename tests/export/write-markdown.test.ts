import fc from 'fast-check';
import { marked } from 'marked';
import { describe, expect, it } from 'vitest';

import { escapeMarkdown } from '@/lib/export/escape-markdown';
import { formatMarkdownTable } from '@/lib/export/markdown-blocks';
import { describeFinding } from '@/lib/wording/findings';

import { buildReport, exportText } from './export-fixtures';

const report = await buildReport();

const SYNTAX_FRAGMENTS = [
  ...'\\`*_[]()<>|~#$&!-+=:."\'@ a1',
  ...['**', '```', '---', '1. ', '> ', '<b>', '</td>', '<!--', '&amp;', '[a](b)', '![a](b)'],
  ...['https://host.example', 'www.host.example', 'name@host.example', '\n', '\r\n'],
];
const hostileTexts = fc
  .string({ unit: fc.constantFrom(...SYNTAX_FRAGMENTS), minLength: 1 })
  .filter((text) => text.trim() !== '');

const CHARACTERS_BY_ENTITY = { lt: '<', gt: '>', quot: '"', '#39': "'", amp: '&' };

const renderHtml = (markdown) => marked.parse(markdown, { async: false });
const listTags = (markdown) => renderHtml(markdown).match(/<[^>]*>/g);
const collapseSpaces = (text) => text.replace(/\s+/g, ' ').trim();

/** The text of the first `tag` element, or undefined when that element holds markup. */
function getElementText(markdown, tag) {
  const html = new RegExp(`<${tag}>([^<]*)</${tag}>`).exec(renderHtml(markdown))?.[1];
  return (
    html && collapseSpaces(html.replace(/&(#?\w+);/g, (_, name) => CHARACTERS_BY_ENTITY[name]))
  );
}

describe('escapeMarkdown', () => {
  it.each([
    ['p', escapeMarkdown],
    ['h3', (text) => `### ${escapeMarkdown(text)}`],
    ['li', (text) => `- ${escapeMarkdown(text)}`],
    ['td', (text) => formatMarkdownTable(['Name', 'Role'], [[text, 'Router']])],
  ])('renders any text literally in <%s>', (tag, formatBlock) => {
    fc.assert(
      fc.property(hostileTexts, (text) => {
        expect(getElementText(formatBlock(text), tag)).toBe(collapseSpaces(text));
      }),
      { seed: 8, numRuns: 2000 },
    );
  });
});

it('gives a report the same structure whatever its texts hold', () => {
  const replaceTexts = (text) => ({
    ...report,
    networks: report.networks.map((network) => ({ ...network, name: text })),
    devices: report.devices.map((device) => ({
      ...device,
      displayName: text,
      room: `${text} room`,
      vendorName: text,
      modelName: text,
      firmwareVersion: text,
    })),
  });
  const expectedTags = listTags(exportText(replaceTexts('Plain'), 'markdown'));
  fc.assert(
    fc.property(hostileTexts, (text) => {
      expect(listTags(exportText(replaceTexts(text), 'markdown'))).toEqual(expectedTags);
    }),
    { seed: 8, numRuns: 50 },
  );
});

it('names the first problem in its title', () => {
  const [title] = exportText(report, 'markdown').split('\n');
  expect(title).toContain(describeFinding(report, report.findings[0]).title);
});

it('says so in its title when there is no problem', () => {
  expect(exportText({ ...report, findings: [] }, 'markdown')).toMatch(/^# .*No problem found\n/);
});

it('puts findings before grades, weak links and devices', () => {
  expect(exportText(report, 'markdown').match(/(?<=^## ).*/gm)).toEqual([
    'Findings',
    'Grades',
    'Weak links',
    'Devices',
    'About this scan',
  ]);
});

it('lists a weak link with its RSSI', () => {
  const links = [{ ...report.links[0], avgRssi: -90, weak: true }];
  const [, section] = exportText({ ...report, links }, 'markdown').split('## Weak links');
  expect(section).toContain('| −90 dBm |');
});

it('does not call unmeasured links healthy', () => {
  expect(exportText({ ...report, links: [] }, 'markdown')).toContain(
    '## Weak links\n\nNot measured',
  );
});
