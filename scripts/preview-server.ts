import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import sirv from 'sirv';

import { runExpo } from './expo-cli';

/** Builds the browser preview in release mode and serves it on loopback. Port 0 takes a free one. */
export async function startPreviewServer(port: number): Promise<Server> {
  const exitCode = await runExpo(['export', '--platform', 'web', 'dev']);
  if (exitCode !== 0) throw new Error(`expo export ended with exitCode=${exitCode}`);
  const server = createServer(sirv('dev/dist', { single: true, etag: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
