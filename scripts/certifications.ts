import { rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { downloadCertificationList } from './certification-list/download-list';

const DEFAULT_LEDGER_URL = 'https://on.dcl.csa-iot.org';
const BUNDLED_LIST_PATH = join(__dirname, '../assets/certifications.json');

async function updateCertificationList(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      url: { type: 'string', default: DEFAULT_LEDGER_URL },
      output: { type: 'string', default: BUNDLED_LIST_PATH },
    },
  });
  const list = await downloadCertificationList(options.url);

  // A rename is atomic, so a failed write leaves the previous list intact.
  const temporaryPath = `${options.output}.tmp`;
  await writeFile(temporaryPath, `${JSON.stringify(list)}\n`);
  await rename(temporaryPath, options.output);

  const certifiedCount = Object.values(list.certified).flat().length;
  const revokedCount = Object.values(list.revoked).flat().length;
  console.log(`Wrote ${options.output}: ${certifiedCount} certified, ${revokedCount} revoked`);
}

updateCertificationList().catch((error: unknown) => {
  console.error(`The certification list is unchanged. ${String(error)}`);
  process.exitCode = 1;
});
