import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseAddress, parseToken } from '@/lib/sources/home-assistant/credentials';
import { ADDRESS_PROBLEM_TEXTS } from '@/lib/wording/home-assistant';

describe('parseAddress', () => {
  it.each([
    ['homeassistant.local:8123', 'http://homeassistant.local:8123'],
    ['  HTTP://HomeAssistant.Local:8123/ \n', 'http://homeassistant.local:8123'],
    ['192.168.1.20:8123/lovelace/0?edit=1#top', 'http://192.168.1.20:8123'],
    ['http:// 192.168.1.20 : 8123', 'http://192.168.1.20:8123'],
    ['homeassistant:8123', 'http://homeassistant:8123'],
    ['ha.lan:443', 'https://ha.lan'],
    ['[fd00::1]:8123', 'http://[fd00::1]:8123'],
    ['100.101.102.103', 'http://100.101.102.103'],
    ['home.example.org', 'https://home.example.org'],
    ['<https://home.example.org/api/>\u200b', 'https://home.example.org'],
  ])('reads %j as %s', (input, expected) => {
    expect(parseAddress(input).value).toBe(expected);
  });

  it.each([
    [' ', 'empty'],
    ['192.168.1.20 8123', 'inner_space'],
    ['http://', 'malformed'],
    ['ha.local:port', 'malformed'],
    ['192.168.1:8123', 'malformed'],
    ['192.168.001.020', 'malformed'],
    ['8123', 'malformed'],
    ['ftp://ha.local', 'unsupported_scheme'],
    ['http://user:secret@ha.local', 'has_login'],
    ['http://home.example.org', 'insecure_public_host'],
    ['http://ha.local.example.org', 'insecure_public_host'],
    ['http://203.0.113.9:8123', 'insecure_public_host'],
  ])('refuses %j as %s', (input, problem) => {
    expect(parseAddress(input).problem).toBe(problem);
  });

  it('gives a stable origin or a named problem for any text', () => {
    const property = fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.string(), fc.webUrl(), fc.ipV4(), fc.domain()),
      (input) => {
        const { value, problem } = parseAddress(input);
        if (problem) expect(ADDRESS_PROBLEM_TEXTS).toHaveProperty(problem);
        else expect(parseAddress(value).value).toBe(value);
      },
    );
    fc.assert(property, { seed: 5, numRuns: 3000 });
  });
});

describe('parseToken', () => {
  it.each([' abc.def\n', 'abc.\r\ndef', 'Bearer abc.def', '"abc.def"'])('reads %j', (input) => {
    expect(parseToken(input).value).toBe('abc.def');
  });

  it('refuses characters that a header cannot carry', () => {
    expect(parseToken('abc…').problem).toBe('malformed');
  });
});
