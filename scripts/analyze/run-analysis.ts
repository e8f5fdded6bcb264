import bundledCertifications from '@/assets/certifications.json';
import type { ScanReport } from '@/lib/model/scan';
import { PRIMARY_HOME_ID } from '@/lib/model/settings';
import { type ScanResult, ScanRunner } from '@/lib/scan/scan-runner';
import { readFiles } from '@/lib/sources/files/read-files';
import { DEFAULT_TIMINGS } from '@/lib/sources/home-assistant/client-config';
import { createHomeAssistantSource } from '@/lib/sources/home-assistant/home-assistant-source';
import { LocalOnlyGate } from '@/lib/sources/home-assistant/local-only-gate';
import { DocumentStore } from '@/lib/storage/document-store';
import { describeSourceIssues } from '@/lib/wording/sources';

import type { AnalyzeOptions } from './parse-arguments';
import { readLedgerFile } from '../certification-list/read-ledger-file';
import { nodeCrypto } from '../node-services/crypto';
import { createDirectoryStore, lockDirectory } from '../node-services/directory-store';
import { openLocalFile } from '../node-services/files';
import { createMemoryStore } from '../node-services/memory-store';
import { nodeNetwork } from '../node-services/network';

async function runScan(
  runner: ScanRunner,
  { credentials, filePaths }: AnalyzeOptions,
): Promise<ScanResult> {
  const { signal } = new AbortController();
  if (credentials) {
    const config = {
      ...credentials,
      ...DEFAULT_TIMINGS,
      network: nodeNetwork,
      gate: new LocalOnlyGate(),
    };
    return runner.runScan({ sources: [createHomeAssistantSource(config)] }, signal);
  }
  const files = await Promise.all(filePaths.map(openLocalFile));
  const contents = await readFiles(files, nodeCrypto.computeSha256, signal);
  return runner.importFiles(contents, { asGuest: false }, signal);
}

/** Runs one scan through the app's own pipeline. Rejects when no source gave anything. */
export async function runAnalysis(options: AnalyzeOptions): Promise<ScanReport> {
  const certifications = options.ledgerPath
    ? await readLedgerFile(options.ledgerPath)
    : bundledCertifications;
  if (options.storeDirectory) await lockDirectory(options.storeDirectory);
  const store = options.storeDirectory
    ? createDirectoryStore(options.storeDirectory)
    : createMemoryStore();
  const runner = await ScanRunner.openHome(
    { clock: { now: Date.now }, loadCertifications: () => Promise.resolve(certifications) },
    new DocumentStore(store, PRIMARY_HOME_ID),
  );
  const result = await runScan(runner, options);
  if (result.type === 'no_answer') throw new Error(describeSourceIssues(result.statuses).join(' '));
  return result.report;
}
