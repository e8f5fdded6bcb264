import type { CertificationBasis, CertificationList, Certified } from '@/lib/model/certification';
import type { HardwareKeys } from '@/lib/model/record';

const FIRST_TEST_VENDOR_ID = 0xfff1;
const LAST_TEST_VENDOR_ID = 0xfff4;

/** Absence from the ledger does not show that a product is uncertified. */
export const CERTIFIED_BY_BASIS: Record<CertificationBasis, Certified> = {
  listed: 'yes',
  revoked: 'no',
  test_vendor: 'no',
  not_listed: 'unknown',
  no_product_id: 'unknown',
  no_list: 'unknown',
};

export function findCertificationBasis(
  { vendorId, productId }: HardwareKeys,
  list: CertificationList,
): CertificationBasis {
  if (vendorId !== null && vendorId >= FIRST_TEST_VENDOR_ID && vendorId <= LAST_TEST_VENDOR_ID) {
    return 'test_vendor';
  }
  if (vendorId === null || productId === null) return 'no_product_id';
  if (list.certified[vendorId]?.includes(productId)) return 'listed';
  if (list.revoked[vendorId]?.includes(productId)) return 'revoked';
  return list.date === null ? 'no_list' : 'not_listed';
}
