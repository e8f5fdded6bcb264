import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createSimulatedHome } from '@/dev/simulator/create-home';
import { buildDiagnosticsDump, buildDiagnosticsText } from '@/dev/simulator/home-assistant-data';
import { parseJsonBytes } from '@/lib/sources/json/parse-json-bytes';
import { createCheckpoint } from '@/lib/util/checkpoint';

const SLICE_LENGTH = 32 * 1024;

function parseText(text: string | Buffer) {
  return parseJsonBytes(Buffer.from(text), createCheckpoint());
}

describe('parseJsonBytes', () => {
  it.each(['', '.0'])('keeps every digit of a large integer with the suffix %j', async (suffix) => {
    expect(await parseText(`{"a": 11678088788494768593${suffix}}`)).toEqual({
      value: { a: '11678088788494768593' },
      rounded: false,
    });
  });

  it('leaves digits inside strings alone', async () => {
    const value = { a: '"b": 11678088788494768593,', c: ': 11678088788494768593}' };
    expect((await parseText(JSON.stringify(value))).value).toEqual(value);
  });

  it.each(['11678088788494768000', '11678088788494768128', '1.1678088788494768e+19'])(
    'recognises %s as rounded',
    async (number) => {
      expect((await parseText(`{"a": ${number}}`)).rounded).toBe(true);
    },
  );

  it('gives the same value wherever a slice ends', async () => {
    const text =
      '{"é":{"7":[1],"2":["/a",{"0":11678088788494768593}]},"b":11678088788494768593,"0/1/2":[{"5":[],"4":"😀"}],"c":1}';
    const expected = JSON.parse(text.replaceAll(/\d{20}/g, '"$&"'));
    for (let offset = 0; offset < Buffer.byteLength(text); offset++) {
      expect((await parseText(' '.repeat(SLICE_LENGTH - offset) + text)).value).toEqual(expected);
    }
  });

  it('parses a dump of many slices losslessly', async () => {
    const home = createSimulatedHome({ seed: 2, deviceCount: 80 });
    const expected = JSON.stringify(buildDiagnosticsDump(home), (_key, value) =>
      typeof value === 'bigint' ? String(value) : value,
    );
    expect(JSON.stringify((await parseText(buildDiagnosticsText(home))).value)).toBe(expected);
  });

  it('agrees with JSON.parse on any document without large integers', async () => {
    const property = fc.asyncProperty(fc.json(), async (text) => {
      fc.pre(!/\d{16}/.test(text.replaceAll(/\.\d+/g, '')));
      expect((await parseText(text)).value).toEqual(JSON.parse(text));
    });
    await fc.assert(property, { seed: 4, numRuns: 300 });
  });

  it('reports a document cut at any byte as truncated', async () => {
    const bytes = Buffer.from('{"a": [{"é": "x"}, [], 12], "b": {"c": true}}');
    for (let length = 1; length < bytes.length; length++) {
      await expect(parseText(bytes.subarray(0, length))).rejects.toMatchObject({
        issue: { code: 'file_truncated' },
      });
    }
  });

  it('accepts nesting at the limit', async () => {
    expect((await parseText('['.repeat(64) + ']'.repeat(64))).value).toHaveLength(1);
  });
});
