import type { CertificationList } from '@/lib/model/certification';
import { buildCertificationList } from '@/scripts/certification-list/build-list';

import {
  BATTERY_PRODUCTS,
  BRIDGE_PRODUCT,
  BRIDGED_PRODUCT,
  MAINS_PRODUCTS,
  WIFI_PRODUCTS,
} from '@/dev/simulator/catalog';

const CERTIFIED_PRODUCTS = [
  ...MAINS_PRODUCTS,
  ...BATTERY_PRODUCTS,
  ...WIFI_PRODUCTS,
  BRIDGE_PRODUCT,
  BRIDGED_PRODUCT,
].filter((product) => product.certified);

export const SIMULATED_CERTIFICATIONS: CertificationList = buildCertificationList(
  '2026-12-01',
  CERTIFIED_PRODUCTS,
  [],
);
