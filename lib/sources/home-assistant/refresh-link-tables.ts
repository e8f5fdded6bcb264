import { z } from 'zod';

import { SourceError } from '@/lib/model/source-issue';
import { SECOND_MS } from '@/lib/model/time';

import type { ClientConfig } from './client-config';
import { verifyToken } from './downloads';
import { CommandError, SocketClient } from './socket-client';

/** The Matter server stops reading after this long. */
export const REFRESH_DURATION_MS = 30 * SECOND_MS;
const REFRESH_TIMEOUT_MS = REFRESH_DURATION_MS + 10 * SECOND_MS;

const UNSUPPORTED_CODES = ['unknown_command', 'not_supported'];

/** Has the Matter server read the link tables of its reachable nodes into its cache again. */
export async function sendRefreshCommand(socket: SocketClient): Promise<void> {
  try {
    await socket.sendCommand(
      { type: 'matter/network_topology', refresh: true },
      z.unknown(),
      REFRESH_TIMEOUT_MS,
    );
  } catch (error) {
    const isUnsupported =
      error instanceof CommandError && UNSUPPORTED_CODES.includes(error.serverCode);
    throw isUnsupported ? new SourceError({ code: 'refresh_unsupported' }) : error;
  }
}

export function refreshLinkTables(config: ClientConfig, signal: AbortSignal): Promise<void> {
  return config.gate.runTask(signal, async (taskSignal) => {
    await verifyToken(config, taskSignal);
    await sendRefreshCommand(await SocketClient.openSocket(config, taskSignal));
  });
}
