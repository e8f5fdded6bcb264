import { z } from 'zod';

import type { SecretStore } from '@/lib/model/services';
import type { Credentials } from '@/lib/sources/home-assistant/credentials';

const SECRET_KEY = 'homeAssistantCredentials';

const credentialsSchema = z.object({ url: z.string(), token: z.string() });

/** The token is stored with its address, so that it can never be read for another one. */
export function saveToken(store: SecretStore, credentials: Credentials): Promise<void> {
  return store.setSecret(SECRET_KEY, JSON.stringify(credentials));
}

export async function loadToken(store: SecretStore, url: string): Promise<string | null> {
  const { data } = credentialsSchema.safeParse(
    JSON.parse((await store.getSecret(SECRET_KEY)) ?? 'null'),
  );
  return data?.url === url ? data.token : null;
}

export function removeToken(store: SecretStore): Promise<void> {
  return store.removeSecret(SECRET_KEY);
}
