export const CERTIFIED_VALUES = ['yes', 'no', 'unknown'] as const;
export type Certified = (typeof CERTIFIED_VALUES)[number];

export const CERTIFICATION_BASES = [
  'listed',
  'revoked',
  'test_vendor',
  'not_listed',
  'no_product_id',
  'no_list',
] as const;
export type CertificationBasis = (typeof CERTIFICATION_BASES)[number];

/** Product ids by decimal vendor id. */
export type ProductIdsByVendor = Record<string, number[]>;

export interface CertificationList {
  /** The download day as YYYY-MM-DD. Null when the build has no list. */
  date: string | null;
  /** Products with at least one certified software version. */
  certified: ProductIdsByVendor;
  /** Products with a revocation and no certified version left. */
  revoked: ProductIdsByVendor;
}

export const EMPTY_CERTIFICATION_LIST: CertificationList = {
  date: null,
  certified: {},
  revoked: {},
};
