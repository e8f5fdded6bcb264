import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { WebSocketServer } from 'ws';

import { handleHttpRequest } from './http-api';
import type { InstanceData, ServerState } from './instance-data';
import { handleSocket } from './websocket-api';

export interface StandInServer {
  url: string;
  state: ServerState;
  countOpenSockets: () => number;
  close: () => Promise<void>;
}

/** Starts a stand-in Home Assistant on loopback. Port 0 takes a free one. */
export async function startStandInServer(data: InstanceData, port = 0): Promise<StandInServer> {
  const state: ServerState = {
    data,
    mode: 'admin',
    followsPreview: false,
    historyOrigin: Date.now(),
    redirectTarget: '/moved',
    requestedPaths: [],
    commands: [],
    failedLoginCount: 0,
  };
  const httpServer = createServer((request, response) => {
    handleHttpRequest(state, request, response).catch(() => response.destroy());
  });
  const socketServer = new WebSocketServer({ noServer: true, path: '/api/websocket' });
  httpServer.on('upgrade', (request, socket, head) => {
    state.requestedPaths.push(request.url ?? '');
    if (state.mode === 'websocket_blocked') socket.end('HTTP/1.1 400 Bad Request\r\n\r\n');
    else socketServer.handleUpgrade(request, socket, head, (client) => handleSocket(state, client));
  });
  await once(httpServer.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    state,
    countOpenSockets: () => socketServer.clients.size,
    close: () =>
      new Promise((resolve) => {
        socketServer.clients.forEach((client) => client.terminate());
        httpServer.close(() => resolve());
        httpServer.closeAllConnections();
      }),
  };
}
