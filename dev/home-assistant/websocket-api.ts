import { HOUR_MS, SECOND_MS } from '@/lib/model/time';
import type { WebSocket } from 'ws';

import type { ServerState } from './instance-data';
import { TEST_TOKEN } from './stand-in-config';

const HA_VERSION = '2026.11.0';
const ADMIN_COMMANDS = ['thread/discover_routers', 'matter/network_topology'];

interface Command extends Record<string, unknown> {
  id: number;
  type: string;
}

/** Like the recorder, starts each entity with its state at `start_time`. */
function buildHistory({ data, historyOrigin }: ServerState, command: Command): object {
  const start = Date.parse(command.start_time as string);
  const end = Date.parse(command.end_time as string);
  const entries = (command.entity_ids as string[]).map((entityId) => {
    const rows = (data.replies['history/history_during_period'][entityId] ?? []).map(
      ({ s, hoursAgo }) => ({
        s,
        at: historyOrigin - hoursAgo * HOUR_MS,
      }),
    );
    const firstIndex = Math.max(
      0,
      rows.findLastIndex((row) => row.at <= start),
    );
    const visibleRows = rows.slice(firstIndex).filter((row) => row.at < end);
    return [
      entityId,
      visibleRows.map(({ s, at }) => ({ s, lu: Math.max(at, start) / SECOND_MS })),
    ] as const;
  });
  return Object.fromEntries(entries.filter(([, rows]) => rows.length > 0));
}

/** Undefined for a command that this instance does not have. */
function findResult(state: ServerState, command: Command): unknown {
  const { mode } = state;
  const reply = state.data.replies[command.type];
  switch (command.type) {
    case 'auth/current_user':
      return { is_admin: mode !== 'non_admin' };
    case 'thread/discover_routers':
      return null;
    case 'history/history_during_period':
      return mode === 'no_recorder' ? undefined : buildHistory(state, command);
    case 'matter/network_topology':
      return mode === 'no_topology_command' ? undefined : reply;
    case 'config_entries/get':
      return mode === 'matter_not_loaded'
        ? (reply as object[]).map((entry) => ({ ...entry, state: 'setup_retry' }))
        : reply;
    default:
      return reply;
  }
}

function buildAnswers(state: ServerState, command: Command): object[] {
  const { id, type } = command;
  const result = findResult(state, command);
  const isForbidden = state.mode === 'non_admin' && ADMIN_COMMANDS.includes(type);
  if (isForbidden || result === undefined) {
    const code = isForbidden ? 'unauthorized' : 'unknown_command';
    return [{ id, type: 'result', success: false, error: { code, message: code } }];
  }
  const events = type === 'thread/discover_routers' ? state.data.replies[type] : [];
  return [
    { id, type: 'result', success: true, result },
    ...events.map((event) => ({ id, type: 'event', event })),
  ];
}

export function handleSocket(state: ServerState, socket: WebSocket): void {
  const sendMessage = (message: object): void => socket.send(JSON.stringify(message));
  sendMessage({ type: 'auth_required', ha_version: HA_VERSION });
  socket.once('message', (authFrame: Buffer) => {
    if (
      (JSON.parse(authFrame.toString()) as Command).access_token !== TEST_TOKEN ||
      state.mode === 'unauthorized'
    ) {
      state.failedLoginCount++;
      sendMessage({ type: 'auth_invalid', message: 'Invalid access token or password' });
      socket.close();
      return;
    }
    sendMessage({ type: 'auth_ok', ha_version: HA_VERSION });
    socket.on('message', (frame: Buffer) => {
      const command = JSON.parse(frame.toString()) as Command;
      state.commands.push(command);
      if (state.mode === 'socket_drops' && command.type === 'config/device_registry/list')
        socket.terminate();
      else buildAnswers(state, command).forEach(sendMessage);
    });
  });
}
