import axios, { type AxiosRequestConfig } from 'axios';

import { SourceError, type SourceIssue } from '@/lib/model/source-issue';
import { MAX_INPUT_BYTES } from '@/lib/sources/json/limits';
import { assertNotAborted, raceWithTimeout } from '@/lib/util/cancellation';

import type { AllowedPath } from './allow-list';
import type { ClientConfig } from './client-config';

function findRefusal({ status, type, headers }: Response): SourceIssue | null {
  if (status === 401) return { code: 'token_rejected' };
  if (type === 'opaqueredirect' || (status >= 300 && status < 400)) return { code: 'redirected' };
  if (status !== 200) return { code: 'http_status', statusCode: status };
  if (headers.get('content-type')?.includes('html')) return { code: 'login_page' };
  return Number(headers.get('content-length')) > MAX_INPUT_BYTES
    ? { code: 'reply_too_large' }
    : null;
}

function withIdleTimeout<Value>(config: ClientConfig, promise: Promise<Value>): Promise<Value> {
  return raceWithTimeout(promise, config.idleTimeoutMs, () => new SourceError({ code: 'timeout' }));
}

async function readBody(
  config: ClientConfig,
  body: ReadableStream<Uint8Array>,
): Promise<ArrayBuffer> {
  const reader = body.getReader();
  const chunks: { offset: number; bytes: Uint8Array }[] = [];
  let byteLength = 0;
  try {
    for (;;) {
      const { done, value } = await withIdleTimeout(config, reader.read());
      if (done) break;
      chunks.push({ offset: byteLength, bytes: value });
      byteLength += value.length;
      if (byteLength > MAX_INPUT_BYTES) throw new SourceError({ code: 'reply_too_large' });
    }
  } catch (error) {
    throw error instanceof SourceError ? error : new SourceError({ code: 'connection_lost' });
  }
  const joined = new Uint8Array(byteLength);
  chunks.forEach(({ offset, bytes }) => joined.set(bytes, offset));
  return joined.buffer;
}

/**
 * axios's own timeout covers a whole download, and React Native's `Request` and `Response` drop
 * the redirect mode and the body stream. So axios gets a fetch that applies the idle timeout and
 * the size limit itself, and is told to use neither class.
 */
function createFetchEnvironment(
  config: ClientConfig,
  signal: AbortSignal,
): AxiosRequestConfig['env'] {
  const fetchWithLimits = async (url: string, init: RequestInit): Promise<Partial<Response>> => {
    const response = await withIdleTimeout(
      config,
      config.network.fetch(url, { ...init, signal, credentials: 'omit' }),
    );
    const refusal = findRefusal(response);
    const { status, headers, body } = response;
    if (refusal || !body) throw new SourceError(refusal ?? { code: 'reply_unexpected' });
    return { status, headers, arrayBuffer: () => readBody(config, body) };
  };
  return {
    fetch: fetchWithLimits,
    Request: null,
    Response: null,
  } as unknown as AxiosRequestConfig['env'];
}

/** Rejects with a `SourceError` that never holds the request, whose headers include the token. */
export async function downloadBytes(
  config: ClientConfig,
  path: AllowedPath,
  signal: AbortSignal,
): Promise<Uint8Array> {
  // axios detaches from its signal on failure, which would leave a stalled request open.
  const controller = new AbortController();
  signal.addEventListener('abort', () => controller.abort());
  try {
    const response = await axios.get<ArrayBuffer>(config.url + path, {
      adapter: 'fetch',
      env: createFetchEnvironment(config, controller.signal),
      headers: { Authorization: `Bearer ${config.token}` },
      maxRedirects: 0,
      responseType: 'arraybuffer',
      signal,
    });
    return new Uint8Array(response.data);
  } catch (error) {
    assertNotAborted(signal);
    const cause = axios.isAxiosError(error) ? error.cause : error;
    throw cause instanceof SourceError ? cause : new SourceError({ code: 'connection_failed' });
  } finally {
    controller.abort();
  }
}
