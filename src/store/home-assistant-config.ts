import type { Services } from '@/lib/model/services';
import { getStorageHomeId } from '@/lib/model/settings';
import { hasIssue, type SourceStatus } from '@/lib/model/source';
import { SourceError } from '@/lib/model/source-issue';
import { type ClientConfig, DEFAULT_TIMINGS } from '@/lib/sources/home-assistant/client-config';
import type { Credentials } from '@/lib/sources/home-assistant/credentials';
import { loadToken, removeToken, saveToken } from '@/lib/storage/token-repository';

import { getSettingsStore } from './settings-store';

/** Without `typedToken`, uses the token stored for `url`, and rejects if there is none. */
export async function loadClientConfig(
  services: Services,
  url: string,
  typedToken?: string | null,
): Promise<ClientConfig> {
  const token = typedToken ?? (await loadToken(services.secretStore, url));
  if (token === null) throw new SourceError({ code: 'token_missing' });
  const { gate } = getSettingsStore(services).getState();
  return { url, token, ...DEFAULT_TIMINGS, network: services.network, gate };
}

export async function saveCredentials(
  services: Services,
  { url, token }: Credentials,
): Promise<void> {
  await saveToken(services.secretStore, { url, token });
  const { settings, updateSettings } = getSettingsStore(services).getState();
  await updateSettings({
    haUrl: url,
    hasHaToken: true,
    haTokenRejected: false,
    haHomeId: getStorageHomeId(settings),
  });
}

/** Remembers whether Home Assistant accepted the token. Never rejects. */
export async function recordLoginResult(services: Services, status: SourceStatus): Promise<void> {
  const { settings, updateSettings } = getSettingsStore(services).getState();
  const haTokenRejected = hasIssue([status], 'token_rejected');
  if ((haTokenRejected || status.answered) && haTokenRejected !== settings.haTokenRejected) {
    await updateSettings({ haTokenRejected }).catch(() => undefined);
  }
}

export async function removeCredentials(services: Services): Promise<void> {
  await removeToken(services.secretStore);
  await getSettingsStore(services).getState().updateSettings({ haUrl: null, hasHaToken: false });
}
