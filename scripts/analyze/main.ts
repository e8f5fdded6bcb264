import { writeJsonExport } from '@/lib/export/write-export';
import { StorageError } from '@/lib/storage/storage-error';
import { describeError } from '@/lib/wording/errors';

import { parseArguments } from './parse-arguments';
import { runAnalysis } from './run-analysis';

async function main(): Promise<void> {
  const options = parseArguments(process.argv.slice(2), process.env);
  process.stdout.write(writeJsonExport(await runAnalysis(options)));
}

main().catch((error: Error) => {
  const message = error instanceof StorageError ? describeError(error) : error.message;
  console.error(message.replace(/\s+/g, ' '));
  process.exitCode = 1;
});
