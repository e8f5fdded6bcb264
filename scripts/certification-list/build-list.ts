import type { CertificationList, ProductIdsByVendor } from '@/lib/model/certification';
import { groupBy, listUnique } from '@/lib/util/collections';

export interface ProductIds {
  vendorId: number;
  productId: number;
}

function groupProductIds(products: readonly ProductIds[]): ProductIdsByVendor {
  return Object.fromEntries(
    [...groupBy(products, (product) => product.vendorId)].map(([vendorId, vendorProducts]) => {
      const productIds = listUnique(vendorProducts.map((product) => product.productId));
      return [vendorId, productIds.sort((first, second) => first - second)];
    }),
  );
}

/** The ledger certifies and revokes software versions, so a product can be in both inputs. */
export function buildCertificationList(
  date: string,
  certifiedProducts: readonly ProductIds[],
  revokedProducts: readonly ProductIds[],
): CertificationList {
  const certified = groupProductIds(certifiedProducts);
  const revoked = groupProductIds(
    revokedProducts.filter(({ vendorId, productId }) => !certified[vendorId]?.includes(productId)),
  );
  return { date, certified, revoked };
}
