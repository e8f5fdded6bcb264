import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { MAX_INPUT_BYTES } from '@/lib/sources/json/limits';

import { buildInstanceData, type ServerState } from './instance-data';
import { CONTROL_PATH, type ServerMode, TEST_TOKEN } from './stand-in-config';
import { MATTER_ENTRY_ID } from '../simulator/home-assistant-data';
import { buildScenarioHome, type Scenario } from '../simulator/scenario';

const DIAGNOSTICS_PATH = `/api/diagnostics/config_entry/${MATTER_ENTRY_ID}`;
const SLOW_CHUNK_COUNT = 20;
const SLOW_CHUNK_INTERVAL_MS = 150;

function sendJson(response: ServerResponse, value: unknown): void {
  response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(value));
}

async function sendDiagnostics(
  { data, mode }: ServerState,
  response: ServerResponse,
): Promise<void> {
  const body = Buffer.from(data.diagnosticsText);
  response.writeHead(200, { 'Content-Type': 'application/json' });
  if (mode === 'download_drops') {
    response.write(body.subarray(0, body.length / 2), () => response.destroy());
  } else if (mode === 'slow_download') {
    const chunkLength = Math.ceil(body.length / SLOW_CHUNK_COUNT);
    for (let offset = 0; offset < body.length; offset += chunkLength) {
      response.write(body.subarray(offset, offset + chunkLength));
      await waitForTimeout(SLOW_CHUNK_INTERVAL_MS);
    }
    response.end();
  } else {
    response.end(mode === 'oversized_download' ? Buffer.alloc(MAX_INPUT_BYTES + 1, ' ') : body);
  }
}

async function answerApiRequest(
  state: ServerState,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { mode } = state;
  const isAuthorized =
    request.headers.authorization === `Bearer ${TEST_TOKEN}` &&
    mode !== 'unauthorized' &&
    !(mode === 'non_admin' && request.url === DIAGNOSTICS_PATH);
  if (mode === 'hang') return;
  if (mode === 'banned') response.writeHead(403).end();
  else if (mode === 'redirect')
    response.writeHead(307, { Location: state.redirectTarget + request.url }).end();
  else if (mode === 'login_page')
    response.writeHead(200, { 'Content-Type': 'text/html' }).end('<h1>Sign in</h1>');
  else if (!isAuthorized) {
    state.failedLoginCount++;
    response.writeHead(401).end('401: Unauthorized');
  } else if (request.url === '/api/') sendJson(response, { message: 'API running.' });
  else if (request.url === '/api/states') sendJson(response, state.data.replies.get_states);
  else if (request.url === DIAGNOSTICS_PATH) await sendDiagnostics(state, response);
  else response.writeHead(404).end();
}

export async function handleHttpRequest(
  state: ServerState,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  response.setHeader('Access-Control-Allow-Origin', '*');
  response.setHeader('Access-Control-Allow-Headers', 'Authorization, Content-Type');
  if (request.method === 'OPTIONS') {
    response.writeHead(204).end();
  } else if (request.method === 'POST' && request.url === CONTROL_PATH) {
    const { scenario, mode } = (await json(request)) as { scenario: Scenario; mode: ServerMode };
    if (state.followsPreview) state.data = buildInstanceData(buildScenarioHome(scenario));
    state.mode = mode;
    response.writeHead(204).end();
  } else {
    state.requestedPaths.push(request.url ?? '');
    await answerApiRequest(state, request, response);
  }
}
