/**
 * Raw attributes by `endpoint/cluster/attribute`, all decimal. Structs are keyed by decimal field
 * tag, octet strings are base64, and a 64-bit integer is a number, a bigint or a decimal string.
 */
export type AttributeTree = Record<string, unknown>;

export type Struct = Record<number, unknown>;

const MAX_UINT64 = 0xffff_ffff_ffff_ffffn;
const ZERO_ADDRESS = '0000000000000000';

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function readUnsigned(value: unknown, maximum = 0xffff_ffff): number | null {
  return typeof value === 'number' && value >= 0 && value <= maximum && value % 1 === 0
    ? value
    : null;
}

/** Null, 0 and 127 all mean that the RSSI is unknown. */
export function readRssi(value: unknown): number | null {
  return typeof value === 'number' && value < 0 && value >= -128 ? value : null;
}

/** Some products pad text with NUL characters. Blank text is null. */
export function readText(value: unknown): string | null {
  if (typeof value !== 'string') return null;
  return value.replaceAll('\0', '').trim() || null;
}

function readBigInt(value: unknown): bigint | null {
  if (typeof value === 'number') return Number.isInteger(value) ? BigInt(value) : null;
  return typeof value === 'string' && /^\d{1,20}$/.test(value) ? BigInt(value) : null;
}

/** 16 lower-case hex digits, big-endian. */
export function readUint64Hex(value: unknown): string | null {
  const integer = typeof value === 'bigint' ? value : readBigInt(value);
  if (integer === null || integer < 0n || integer > MAX_UINT64) return null;
  return integer.toString(16).padStart(16, '0');
}

/** Thread writes an unknown address or extended PAN id as zero. */
export function omitZeroAddress(hex: string | null): string | null {
  return hex === ZERO_ADDRESS ? null : hex;
}

export function readAddress(value: unknown): string | null {
  return omitZeroAddress(readUint64Hex(value));
}

/** The bytes of an octet string, one per character. Empty when the value is not base64. */
export function readOctets(value: unknown): string {
  try {
    return typeof value === 'string' ? atob(value) : '';
  } catch {
    return '';
  }
}

export function formatOctetsAsHex(octets: string): string {
  let hex = '';
  for (let index = 0; index < octets.length; index++) {
    hex += octets.charCodeAt(index).toString(16).padStart(2, '0');
  }
  return hex;
}

export function readList(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

/** Reads a list of structs keyed by tag. Rows keyed by field name are converted through `fields`. */
export function readStructs(value: unknown, fields: Record<string, number>): Struct[] {
  const rows = readList(value).filter(isObject);
  const firstRow = rows[0];
  if (!firstRow || 0 in firstRow || 1 in firstRow || 2 in firstRow) return rows;
  // The capitalisation of names such as `vendorID` differs between server versions.
  const tagsByName = new Map(
    Object.entries(fields).map(([name, tag]) => [name.toLowerCase(), tag]),
  );
  return rows.map((row) =>
    Object.fromEntries(
      Object.entries(row).map(([name, field]) => [
        tagsByName.get(name.toLowerCase()) ?? name,
        field,
      ]),
    ),
  );
}
