import { createExportFile } from '@/lib/export/create-export-file';
import { StorageError } from '@/lib/storage/storage-error';
import { describeError } from '@/lib/wording/errors';

import { parseArguments } from './parse-arguments';
import { runAnalysis } from './run-analysis';
import { nodeCrypto } from '../node-services/crypto';

async function main(): Promise<void> {
  const options = parseArguments(process.argv.slice(2), process.env);
  const { content } = createExportFile(
    await runAnalysis(options),
    { format: options.format, anonymized: options.anonymize },
    nodeCrypto.getRandomBytes,
  );
  process.stdout.write(content);
}

// A reader such as `head` closes the pipe early, which is no failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

main().catch((error: Error) => {
  const message = error instanceof StorageError ? describeError(error) : error.message;
  console.error(message.replace(/\s+/g, ' '));
  process.exitCode = 1;
});
