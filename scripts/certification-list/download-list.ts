import axios from 'axios';
import { formatISO } from 'date-fns';
import { z } from 'zod';

import type { CertificationList } from '@/lib/model/certification';
import { SECOND_MS } from '@/lib/model/time';

import { buildCertificationList, type ProductIds } from './build-list';

const PAGE_SIZE = 500;
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

/** By the key under which each reply holds its rows. */
const TABLE_PATHS = {
  certifiedModel: '/dcl/compliance/certified-models',
  revokedModel: '/dcl/compliance/revoked-models',
};
type TableKey = keyof typeof TABLE_PATHS;

const rowsSchema = z.array(
  z.object({ vid: z.int(), pid: z.int(), certificationType: z.string(), value: z.boolean() }),
);
const pageSchema = z.object({
  certifiedModel: rowsSchema.optional(),
  revokedModel: rowsSchema.optional(),
  // Protobuf's JSON form writes a 64-bit integer as a string.
  pagination: z.object({ total: z.coerce.number().int() }),
});
type Rows = z.infer<typeof rowsSchema>;

async function downloadRows(ledgerUrl: string, tableKey: TableKey): Promise<Rows> {
  const path = TABLE_PATHS[tableKey];
  const rows: Rows = [];
  let totalCount: number;
  do {
    const response = await axios.get<unknown>(path, {
      baseURL: ledgerUrl,
      timeout: REQUEST_TIMEOUT_MS,
      params: {
        'pagination.limit': PAGE_SIZE,
        'pagination.offset': rows.length,
        'pagination.count_total': true,
      },
    });
    const page = pageSchema.safeParse(response.data).data;
    const pageRows = page?.[tableKey];
    if (!pageRows) throw new Error(`Unexpected reply from ${path} at offset=${rows.length}`);
    totalCount = page.pagination.total;
    rows.push(...pageRows);
    if (rows.length > totalCount || (pageRows.length === 0 && rows.length < totalCount)) {
      throw new Error(`${path} gave ${rows.length} rows, but pagination.total=${totalCount}`);
    }
  } while (rows.length < totalCount);
  return rows;
}

/** The ledger also holds Zigbee products, and keeps a withdrawn row with `value` false. */
async function downloadProducts(ledgerUrl: string, tableKey: TableKey): Promise<ProductIds[]> {
  const rows = await downloadRows(ledgerUrl, tableKey);
  return rows
    .filter((row) => row.value && row.certificationType === 'matter')
    .map((row) => ({ vendorId: row.vid, productId: row.pid }));
}

export async function downloadCertificationList(ledgerUrl: string): Promise<CertificationList> {
  const certifiedProducts = await downloadProducts(ledgerUrl, 'certifiedModel');
  if (certifiedProducts.length === 0) throw new Error('The ledger lists no certified product');
  const revokedProducts = await downloadProducts(ledgerUrl, 'revokedModel');
  const date = formatISO(Date.now(), { representation: 'date' });
  return buildCertificationList(date, certifiedProducts, revokedProducts);
}
