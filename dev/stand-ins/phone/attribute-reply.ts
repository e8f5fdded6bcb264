import { type AttributeTree, isObject } from '@/lib/sources/matter/attribute-values';
import type { AttributePath, AttributeReply } from '@/lib/sources/phone/home-bridge';
import { INTERACTION_ERROR_DOMAIN, UNSUPPORTED_STATUS } from '@/lib/sources/phone/read-outcome';

const MAX_UINT32 = 0xffff_ffffn;

/** Like the native module, passes an integer wider than 32 bits as a decimal string. */
function encodeValue(value: unknown): unknown {
  if (typeof value === 'bigint') return value > MAX_UINT32 ? value.toString() : Number(value);
  if (Array.isArray(value)) return value.map(encodeValue);
  if (!isObject(value)) return value;
  return Object.fromEntries(Object.entries(value).map(([tag, field]) => [tag, encodeValue(field)]));
}

/** As in Matter, a wildcard that matches nothing is no error and a concrete path is. */
export function buildAttributeReply(tree: AttributeTree, path: AttributePath): AttributeReply {
  const { endpointId, clusterId, attributeId } = path;
  const pattern = new RegExp(`^${endpointId ?? '\\d+'}/${clusterId}/${attributeId ?? '\\d+'}$`);
  const keys = Object.keys(tree).filter((key) => pattern.test(key));
  const isUnsupported = keys.length === 0 && endpointId !== null && attributeId !== null;
  return {
    attributes: Object.fromEntries(keys.map((key) => [key, encodeValue(tree[key])])),
    error: isUnsupported
      ? { domain: INTERACTION_ERROR_DOMAIN, code: UNSUPPORTED_STATUS.attribute }
      : null,
  };
}
