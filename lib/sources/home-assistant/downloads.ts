import type { SourceResult } from '@/lib/model/source';
import { SourceError } from '@/lib/model/source-issue';
import { parseJsonBytes } from '@/lib/sources/json/parse-json-bytes';
import { decodeDump } from '@/lib/sources/matter/decode-dump';
import { createCheckpoint } from '@/lib/util/checkpoint';

import type { AllowedPath } from './allow-list';
import type { ClientConfig } from './client-config';
import { parseAddress } from './credentials';
import { downloadBytes } from './http-client';
import type { EntityStates } from './registry';
import { statesSchema } from './reply-schemas';

/** The parser's failures are worded for files. */
function rethrowAsUnexpectedReply(error: unknown): never {
  throw error instanceof SourceError ? new SourceError({ code: 'reply_unexpected' }) : error;
}

async function downloadJson(
  config: ClientConfig,
  path: AllowedPath,
  signal: AbortSignal,
): Promise<unknown> {
  const bytes = await downloadBytes(config, path, signal);
  const { value } = await parseJsonBytes(bytes, createCheckpoint(signal)).catch(
    rethrowAsUnexpectedReply,
  );
  return value;
}

/** The first request of every task, so that a bad token costs exactly one failed login. */
export async function verifyToken(config: ClientConfig, signal: AbortSignal): Promise<void> {
  if (parseAddress(config.url).problem === 'insecure_public_host') {
    throw new SourceError({ code: 'insecure_public_host' });
  }
  await downloadJson(config, '/api/', signal);
}

export async function downloadStates(
  config: ClientConfig,
  signal: AbortSignal,
): Promise<EntityStates> {
  const { data } = statesSchema.safeParse(await downloadJson(config, '/api/states', signal));
  if (!data) throw new SourceError({ code: 'reply_unexpected' });
  return new Map(data.map((entity) => [entity.entity_id, entity.state]));
}

export async function downloadDiagnostics(
  config: ClientConfig,
  matterEntryId: string,
  signal: AbortSignal,
): Promise<SourceResult> {
  const value = await downloadJson(
    config,
    `/api/diagnostics/config_entry/${encodeURIComponent(matterEntryId)}`,
    signal,
  );
  return decodeDump({ value, rounded: false }, 'home_assistant', createCheckpoint(signal)).catch(
    rethrowAsUnexpectedReply,
  );
}
