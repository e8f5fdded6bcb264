import type { ObservedRecord } from '@/lib/model/record';

import { createBorderRouterRecord } from '../border-router-record';
import { routerEventSchema } from './reply-schemas';
import type { SocketClient } from './socket-client';

function normalizeHex(text: string | null, byteLength: number): string | null {
  const hex = text?.toLowerCase() ?? '';
  return hex.length === 2 * byteLength && /^[\da-f]*$/.test(hex) && /[^0]/.test(hex) ? hex : null;
}

/** The border routers that Home Assistant hears announced within `durationMs`. */
export async function fetchBorderRouters(
  socket: SocketClient,
  durationMs: number,
): Promise<ObservedRecord[]> {
  const recordsByKey = new Map<string, ObservedRecord>();
  for (const rawEvent of await socket.collectEvents('thread/discover_routers', durationMs)) {
    const event = routerEventSchema.safeParse(rawEvent).data;
    if (event?.type === 'router_removed') recordsByKey.delete(event.key);
    if (event?.type !== 'router_discovered' || !event.data) continue;
    const router = event.data;
    const hostName = router.server?.replace(/\.local\.?$/, '');
    const record = createBorderRouterRecord('home_assistant', {
      instanceName: router.instance_name ?? hostName ?? router.model_name ?? event.key,
      vendorName: router.vendor_name,
      modelName: router.model_name,
      borderAgentId: normalizeHex(router.border_agent_id, 16),
      extAddress: normalizeHex(router.extended_address, 8),
      thread: {
        extPanId: normalizeHex(router.extended_pan_id, 8),
        networkName: router.network_name,
        threadVersion: router.thread_version,
      },
    });
    recordsByKey.set(event.key, record);
  }
  return [...recordsByKey.values()];
}
