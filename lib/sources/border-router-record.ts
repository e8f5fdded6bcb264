import { createRecord, type ObservedRecord, type SourceChannel } from '@/lib/model/record';
import { EMPTY_THREAD_DIAGNOSTICS, type ThreadDiagnostics } from '@/lib/model/thread';

/** A `_meshcop._udp` announcement, as heard by the phone or by Home Assistant. */
export interface BorderRouterAnnouncement {
  /** The DNS-SD instance name, without the service type. */
  instanceName: string;
  /** The owner's name for it, from an AirPlay or Cast announcement of the same host. */
  userName?: string | null;
  vendorName: string | null;
  modelName: string | null;
  borderAgentId: string | null;
  extAddress: string | null;
  thread: Partial<ThreadDiagnostics>;
}

/** Apple announces this as the model of every speaker and TV box. */
const GENERIC_MODEL_NAME = 'BorderRouter';

export function createBorderRouterRecord(
  channel: SourceChannel,
  announcement: BorderRouterAnnouncement,
): ObservedRecord {
  const { instanceName, borderAgentId, extAddress, modelName } = announcement;
  // Not the border agent id, which two units restored from one backup share.
  return createRecord(channel, 'border_router', extAddress ?? instanceName, {
    reachable: true,
    userName: announcement.userName,
    nodeLabel: instanceName,
    vendorName: announcement.vendorName,
    productName: modelName === GENERIC_MODEL_NAME ? null : modelName,
    category: 'hub',
    transport: 'thread',
    rawKeys: { extAddress, borderAgentId },
    thread: { ...EMPTY_THREAD_DIAGNOSTICS, ...announcement.thread },
  });
}
