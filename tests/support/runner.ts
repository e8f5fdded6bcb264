import { EMPTY_CERTIFICATION_LIST } from '@/lib/model/certification';
import type { KeyValueStore } from '@/lib/model/services';
import { PRIMARY_HOME_ID } from '@/lib/model/settings';
import { ScanRunner } from '@/lib/scan/scan-runner';
import { readFiles } from '@/lib/sources/files/read-files';
import { DocumentStore } from '@/lib/storage/document-store';
import { nodeCrypto } from '@/scripts/node-services/crypto';
import { createMemoryStore } from '@/scripts/node-services/memory-store';

export function createSignal() {
  return new AbortController().signal;
}

export function openRunner(store: KeyValueStore = createMemoryStore()) {
  const services = {
    clock: { now: Date.now },
    loadCertifications: async () => EMPTY_CERTIFICATION_LIST,
  };
  return ScanRunner.openHome(services, new DocumentStore(store, PRIMARY_HOME_ID));
}

/** Imports each content as one file of a single scan. */
export async function importContents(contents: (string | Buffer)[], runner?: ScanRunner) {
  const files = contents.map((content, index) => ({
    name: `file-${index}.json`,
    byteLength: content.length,
    readBytes: async () => Buffer.from(content),
  }));
  const signal = createSignal();
  return (runner ?? (await openRunner())).importFiles(
    await readFiles(files, nodeCrypto.computeSha256, signal),
    { asGuest: false },
    signal,
  );
}
