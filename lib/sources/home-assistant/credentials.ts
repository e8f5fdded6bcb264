import ipaddr from 'ipaddr.js';

export interface Credentials {
  /** An origin, as `parseAddress` gives it. */
  url: string;
  token: string;
}

export type AddressProblem =
  | 'empty'
  | 'inner_space'
  | 'malformed'
  | 'unsupported_scheme'
  | 'has_login'
  | 'insecure_public_host';
export type TokenProblem = 'empty' | 'malformed';

export type Parsed<Problem> = { value: string; problem: null } | { value: null; problem: Problem };

/** `carrierGradeNat` is the range that Tailscale uses. */
const LOCAL_IP_RANGES = ['private', 'loopback', 'linkLocal', 'uniqueLocal', 'carrierGradeNat'];
const LOCAL_DOMAIN = /^[^.]+$|\.(local|lan|home|home\.arpa|internal|localdomain|localhost)$/;
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u2060\ufeff]/g;
const SURROUNDING_QUOTES = /^["'“‘<]+|["'”’>]+$/g;

function removePasteArtifacts(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').trim().replace(SURROUNDING_QUOTES, '').trim();
}

function isLocalHost(hostname: string): boolean {
  const host = hostname.toLowerCase().replace(/^\[|\]$|\.$/g, '');
  return ipaddr.isValid(host)
    ? LOCAL_IP_RANGES.includes(ipaddr.process(host).range())
    : LOCAL_DOMAIN.test(host);
}

export function isPlainHttp(url: string): boolean {
  return url.startsWith('http:');
}

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Reduces an address as people paste it to its origin. Home Assistant cannot be served under a path. */
export function parseAddress(input: string): Parsed<AddressProblem> {
  const trimmed = removePasteArtifacts(input).toLowerCase();
  if (trimmed === '') return { value: null, problem: 'empty' };
  const [, scheme, authority = ''] =
    /^(?:([a-z][a-z\d+-]*)\s*:\s*\/+)?([^/?#]*)/.exec(trimmed) ?? [];
  if (/\w\s+\w/.test(authority)) return { value: null, problem: 'inner_space' };
  if (scheme && scheme !== 'http' && scheme !== 'https')
    return { value: null, problem: 'unsupported_scheme' };
  if (authority.includes('@')) return { value: null, problem: 'has_login' };

  const hostAndPort = authority.replace(/\s/g, '');
  const hostname = parseUrl(`http://${hostAndPort}`)?.hostname;
  if (!hostname || /^https?$|[^\w.:[\]-]/.test(hostname))
    return { value: null, problem: 'malformed' };
  // URL reads `192.168.1` and `192.168.001.020` as other addresses than the user meant.
  if (ipaddr.IPv4.isValid(hostname) && hostAndPort.split(':')[0] !== hostname)
    return { value: null, problem: 'malformed' };
  const isLocal = isLocalHost(hostname);
  if (scheme === 'http' && !isLocal) return { value: null, problem: 'insecure_public_host' };
  const defaultScheme = isLocal && !hostAndPort.endsWith(':443') ? 'http' : 'https';
  return { value: new URL(`${scheme ?? defaultScheme}://${hostAndPort}`).origin, problem: null };
}

export function parseToken(input: string): Parsed<TokenProblem> {
  const token = removePasteArtifacts(input)
    .replace(/^bearer\s/i, '')
    .replace(/\s/g, '');
  if (token === '') return { value: null, problem: 'empty' };
  return /^[!-~]+$/.test(token)
    ? { value: token, problem: null }
    : { value: null, problem: 'malformed' };
}
