import { type ObservedRecord, type RecordKind, SOURCE_KINDS } from '@/lib/model/record';

export const SERIAL_KEY_PREFIX = 'serial:';

const PLACEHOLDER_TEXT =
  /test|mock|redacted|unknown|default|dummy|sample|serial|\*\*|xxxx|^(n\/?a|none|null)$/i;
const REPEATED_CHARACTER = /^(.)\1*$/;
const COUNTING_SEQUENCES =
  '01234567890123456789abcdef0 1234567890abcdefghijklmnop 00112233445566778899aabbccddeeff 9876543210';

/** Development defaults and masked values, which many unrelated devices report. */
export function isPlaceholder(value: string): boolean {
  const characters = value.replace(/[\s:._-]/g, '').toLowerCase();
  return (
    PLACEHOLDER_TEXT.test(value) ||
    REPEATED_CHARACTER.test(characters) ||
    COUNTING_SEQUENCES.includes(characters)
  );
}

export function isUsableHexKey(hex: string | null): hex is string {
  return hex !== null && !REPEATED_CHARACTER.test(hex);
}

/** The keys on which two records match with full confidence. */
export function listMatchKeys({ rawKeys }: ObservedRecord): string[] {
  const { extAddress, serialNumber, vendorId, borderAgentId } = rawKeys;
  const keys = rawKeys.matterNodeKeys.map((key) => `node:${key}`);
  if (isUsableHexKey(extAddress)) keys.push(`address:${extAddress}`);
  if (isUsableHexKey(borderAgentId)) keys.push(`agent:${borderAgentId}`);
  if (serialNumber !== null && vendorId !== null && !isPlaceholder(serialNumber)) {
    keys.push(`${SERIAL_KEY_PREFIX}${vendorId}:${serialNumber}`);
  }
  return keys;
}

/** A bridged device shares its bridge's scope, so the two never merge. */
const SCOPE_INDEX_BY_KIND: Record<RecordKind, number> = {
  node: 0,
  bridged: 0,
  accessory: 1,
  border_router: 2,
  announcement: 3,
};
const SCOPES_PER_SOURCE = 4;

/** One bit per list of distinct devices. Two records with the same bit are different devices. */
export function getScopeBit({ source, kind }: ObservedRecord): number {
  return 1 << (SOURCE_KINDS.indexOf(source) * SCOPES_PER_SOURCE + SCOPE_INDEX_BY_KIND[kind]);
}
