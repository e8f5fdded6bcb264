import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import type { CertificationList } from '@/lib/model/certification';

import { buildCertificationList } from './build-list';

const ledgerSchema = z.object({
  generatedAt: z.iso.date(),
  products: z.record(
    z.string().regex(/^\d+:\d+$/),
    z.object({ certifiedVersions: z.array(z.number()) }),
  ),
});

function parseLedger(text: string, path: string): z.infer<typeof ledgerSchema> {
  try {
    return ledgerSchema.parse(JSON.parse(text));
  } catch (cause) {
    const expected = '{ generatedAt, products: { "vendorId:productId": { certifiedVersions } } }';
    throw new Error(`${path} is not a certification list: expected ${expected}`, { cause });
  }
}

/** Reads a condensed snapshot of the ledger. That format holds no revocations. */
export async function readLedgerFile(path: string): Promise<CertificationList> {
  const text = await readFile(path, 'utf8').catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`Cannot read the certification list ${path}: ${cause.code}`, { cause });
  });
  const { generatedAt, products } = parseLedger(text, path);
  const certifiedProducts = Object.entries(products)
    .filter(([, product]) => product.certifiedVersions.length > 0)
    .map(([key]) => {
      const [vendorId, productId] = key.split(':');
      return { vendorId: Number(vendorId), productId: Number(productId) };
    });
  return buildCertificationList(generatedAt, certifiedProducts, []);
}
