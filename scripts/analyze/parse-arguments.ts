import path from 'node:path';
import { parseArgs } from 'node:util';

import type { ExportFormat } from '@/lib/export/create-export-file';
import {
  type Credentials,
  parseAddress,
  parseToken,
} from '@/lib/sources/home-assistant/credentials';
import { ADDRESS_PROBLEM_TEXTS, TOKEN_PROBLEM_TEXTS } from '@/lib/wording/home-assistant';

const FORMATS_BY_ARGUMENT = new Map<string, ExportFormat>([
  ['json', 'json'],
  ['csv', 'devices_csv'],
  ['md', 'markdown'],
]);

const USAGE =
  'Usage: analyze (FILE... | --url URL) [--format json|csv|md] [--anonymize] [--store DIR] [--certifications FILE]';

export interface AnalyzeOptions {
  filePaths: string[];
  credentials: Credentials | null;
  format: ExportFormat;
  anonymize: boolean;
  storeDirectory: string | null;
  ledgerPath: string | null;
}

function parseCredentials(address: string, tokenText: string): Credentials {
  const url = parseAddress(address);
  if (url.problem) throw new Error(ADDRESS_PROBLEM_TEXTS[url.problem]);
  const token = parseToken(tokenText);
  if (token.problem) throw new Error(`HA_TOKEN: ${TOKEN_PROBLEM_TEXTS[token.problem]}`);
  return { url: url.value, token: token.value };
}

/** Throws an error whose message is the one line to print. */
export function parseArguments(args: string[], environment: NodeJS.ProcessEnv): AnalyzeOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      url: { type: 'string' },
      format: { type: 'string', default: 'md' },
      anonymize: { type: 'boolean', default: false },
      store: { type: 'string' },
      certifications: { type: 'string' },
    },
  });
  const format = FORMATS_BY_ARGUMENT.get(values.format);
  if (!format) throw new Error(`Unknown --format "${values.format}". ${USAGE}`);
  const hasFiles = positionals.length > 0;
  if (hasFiles === (values.url !== undefined))
    throw new Error(`Give either files or --url. ${USAGE}`);

  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  const resolvePath = (filePath: string): string =>
    path.resolve(environment.INIT_CWD ?? '', filePath);
  return {
    filePaths: positionals.map(resolvePath),
    credentials:
      values.url === undefined ? null : parseCredentials(values.url, environment.HA_TOKEN ?? ''),
    format,
    anonymize: values.anonymize,
    storeDirectory: values.store ? resolvePath(values.store) : null,
    ledgerPath: values.certifications ? resolvePath(values.certifications) : null,
  };
}
