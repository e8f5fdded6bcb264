// Usage: npx tsx dev/history/write-storage-sample.ts
// Writes the sample of the current format version. Samples of earlier versions are left alone.
import { writeFile } from 'node:fs/promises';

import { archiveEndedWeeks } from '@/lib/history/digest-archive';
import { DEFAULT_SETTINGS, PRIMARY_HOME_ID } from '@/lib/model/settings';
import { DocumentStore } from '@/lib/storage/document-store';
import { saveSettings } from '@/lib/storage/settings-repository';
import { STORAGE_FORMAT_VERSION } from '@/lib/storage/versioned-value';
import { createMemoryStore } from '@/scripts/node-services/memory-store';

import { runPastScans } from './run-past-scans';
import { getSamplePath, SAMPLE_END, SAMPLE_HOME, SAMPLE_SCANS } from './storage-sample';

async function writeStorageSample(): Promise<void> {
  const items = new Map<string, string>();
  const store = createMemoryStore(items);
  await saveSettings(store, {
    ...DEFAULT_SETTINGS,
    onboardingComplete: true,
    entitlement: 'premium',
    hasEverSubscribed: true,
  });
  const runner = await runPastScans(
    new DocumentStore(store, PRIMARY_HOME_ID),
    SAMPLE_HOME,
    SAMPLE_SCANS,
  );
  await runner.updateDecisions(() => ({ mutedDeviceIds: ['d1'] }));
  await archiveEndedWeeks(runner.documents, SAMPLE_END);
  const text = JSON.stringify(Object.fromEntries(items), null, 2);
  await writeFile(getSamplePath(STORAGE_FORMAT_VERSION), `${text}\n`);
}

void writeStorageSample();
