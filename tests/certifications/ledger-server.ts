import { once } from 'node:events';
import { createServer } from 'node:http';

import { onTestFinished } from 'vitest';

const MAX_PAGE_SIZE = 100;
const TABLE_KEYS_BY_PATH = {
  '/dcl/compliance/certified-models': 'certifiedModel',
  '/dcl/compliance/revoked-models': 'revokedModel',
};

export function createRow(vid, pid, overrides = {}) {
  return { vid, pid, softwareVersion: 1, certificationType: 'matter', value: true, ...overrides };
}

/** Serves the ledger's paged tables on loopback. `laterPageReply` replaces all but a first page. */
export async function startLedgerServer(tables, laterPageReply = null) {
  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
    const tableKey = TABLE_KEYS_BY_PATH[pathname];
    const rows = tables[tableKey] ?? [];
    const offset = Number(searchParams.get('pagination.offset'));
    const limit = Math.min(MAX_PAGE_SIZE, Number(searchParams.get('pagination.limit')));
    const total = searchParams.get('pagination.count_total') === 'true' ? rows.length : 0;
    const page = {
      [tableKey]: rows.slice(offset, offset + limit),
      pagination: { total: String(total) },
    };
    const reply = (offset > 0 && laterPageReply) || { status: 200, body: JSON.stringify(page) };
    response.writeHead(reply.status, { 'content-type': 'application/json' }).end(reply.body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  return `http://127.0.0.1:${server.address().port}`;
}
