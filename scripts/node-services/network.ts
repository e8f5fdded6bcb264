import { WebSocket as NodeWebSocket } from 'ws';

import type { NetworkAccess } from '@/lib/model/services';

/** A silent peer would otherwise keep the process alive for 30 s after `close()`. */
const CLOSE_TIMEOUT_MS = 500;

export const nodeNetwork: NetworkAccess = {
  fetch: (url, init) => fetch(url, init),
  // Node 20 has no global WebSocket.
  createWebSocket: (url) =>
    new NodeWebSocket(url, {
      closeTimeout: CLOSE_TIMEOUT_MS,
    } as NodeWebSocket.ClientOptions) as unknown as WebSocket,
};
