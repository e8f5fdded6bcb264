import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { describe, expect, it, onTestFinished } from 'vitest';

import { downloadCertificationList } from '@/scripts/certification-list/download-list';
import { readLedgerFile } from '@/scripts/certification-list/read-ledger-file';
import { getSharedPath, SHARED_DIR } from '@/tests/support/shared-data';

import { createRow, startLedgerServer } from './ledger-server';

const THREE_PAGES = {
  certifiedModel: Array.from({ length: 250 }, (_, index) => createRow(1, index)),
};

async function createTemporaryFile(content) {
  const directory = await mkdtemp(join(tmpdir(), 'hopsight-certifications-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'list.json');
  await writeFile(path, content);
  return path;
}

function runScript(ledgerUrl, outputPath) {
  const args = ['scripts/certifications.ts', '--url', ledgerUrl, '--output', outputPath];
  return promisify(execFile)(process.execPath, ['--import', 'tsx', ...args]);
}

describe('the certifications script', () => {
  it('writes the products of every page, with the date', async () => {
    const outputPath = await createTemporaryFile('previous list');
    await runScript(await startLedgerServer(THREE_PAGES), outputPath);
    expect(JSON.parse(await readFile(outputPath, 'utf8'))).toEqual({
      date: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
      certified: { 1: THREE_PAGES.certifiedModel.map((row) => row.pid) },
      revoked: {},
    });
  });

  it('keeps the previous list when a later page fails', async () => {
    const outputPath = await createTemporaryFile('previous list');
    const ledgerUrl = await startLedgerServer(THREE_PAGES, { status: 503, body: '' });
    await expect(runScript(ledgerUrl, outputPath)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('503'),
    });
    expect(await readFile(outputPath, 'utf8')).toBe('previous list');
  });
});

describe('downloadCertificationList', () => {
  it('lists a product as revoked only when no version is still certified', async () => {
    const ledgerUrl = await startLedgerServer({
      certifiedModel: [createRow(1, 10)],
      revokedModel: [createRow(1, 10, { softwareVersion: 2 }), createRow(1, 11)],
    });
    expect((await downloadCertificationList(ledgerUrl)).revoked).toEqual({ 1: [11] });
  });

  it.each([{ value: false }, { certificationType: 'zigbee' }])(
    'ignores a row with %o',
    async (overrides) => {
      const ledgerUrl = await startLedgerServer({
        certifiedModel: [createRow(1, 10), createRow(2, 20, overrides)],
      });
      expect((await downloadCertificationList(ledgerUrl)).certified).toEqual({ 1: [10] });
    },
  );

  it.each([
    ['is not JSON', '<html>', 'Unexpected reply'],
    ['ends the table early', '{"certifiedModel":[],"pagination":{"total":"250"}}', 'gave 100 rows'],
    ['has no total', '{"certifiedModel":[],"pagination":{"total":"0"}}', 'gave 100 rows'],
  ])('rejects when a page %s', async (_description, body, expectedMessage) => {
    const ledgerUrl = await startLedgerServer(THREE_PAGES, { status: 200, body });
    await expect(downloadCertificationList(ledgerUrl)).rejects.toThrow(expectedMessage);
  });

  it('rejects an empty ledger', async () => {
    const ledgerUrl = await startLedgerServer({});
    await expect(downloadCertificationList(ledgerUrl)).rejects.toThrow('no certified product');
  });
});

describe('readLedgerFile', () => {
  it('leaves out a product without a certified version', async () => {
    const products = { '1:10': { certifiedVersions: [3] }, '1:11': { certifiedVersions: [] } };
    const path = await createTemporaryFile(JSON.stringify({ generatedAt: '2026-01-02', products }));
    expect(await readLedgerFile(path)).toEqual({
      date: '2026-01-02',
      certified: { 1: [10] },
      revoked: {},
    });
  });

  it.each(['', '{"products":', '[]'])('rejects %j with a one-line message', async (content) => {
    const path = await createTemporaryFile(content);
    await expect(readLedgerFile(path)).rejects.toThrow(/^.* is not a certification list: .*$/);
  });

  it('names a missing file', async () => {
    await expect(readLedgerFile('missing.json')).rejects.toThrow('missing.json: ENOENT');
  });
});

describe.skipIf(!SHARED_DIR)('the ledger snapshot (needs SHARED_DIR)', () => {
  it('gives the same 4,122 products by download and from the file', async () => {
    const path = getSharedPath('data/certifications/ledger.json');
    const { products } = JSON.parse(await readFile(path, 'utf8'));
    const certifiedModel = Object.entries(products).flatMap(([key, { certifiedVersions }]) => {
      const [vid, pid] = key.split(':').map(Number);
      return certifiedVersions.map((softwareVersion) => createRow(vid, pid, { softwareVersion }));
    });
    const { certified } = await downloadCertificationList(
      await startLedgerServer({ certifiedModel }),
    );
    expect(Object.values(certified).flat()).toHaveLength(4122);
    expect(certified).toEqual((await readLedgerFile(path)).certified);
  });
});
