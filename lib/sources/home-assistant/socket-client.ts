import { Connection, type HaWebSocket } from 'home-assistant-js-websocket';
import { z } from 'zod';

import { SourceError, type SourceIssueCode } from '@/lib/model/source-issue';
import { MAX_INPUT_BYTES } from '@/lib/sources/json/limits';
import {
  assertNotAborted,
  raceWithAbort,
  raceWithTimeout,
  waitForDelay,
} from '@/lib/util/cancellation';

import type { AllowedCommand } from './allow-list';
import type { ClientConfig } from './client-config';

/** Home Assistant answered a command with an error. */
export class CommandError extends SourceError {
  constructor(readonly serverCode: string) {
    super({ code: serverCode === 'unauthorized' ? 'not_admin' : 'reply_unexpected' });
  }
}

const commandFailureSchema = z.object({ code: z.string() });

function convertFailure(failure: unknown): Error {
  if (failure instanceof Error) return failure;
  const { data } = commandFailureSchema.safeParse(failure);
  return data ? new CommandError(data.code) : new SourceError({ code: 'connection_lost' });
}

/** The library's own handshake needs a global WebSocket, and cannot be aborted. */
function authenticateSocket(socket: WebSocket, token: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const rejectWithCode = (code: SourceIssueCode): void => reject(new SourceError({ code }));
    socket.onerror = socket.onclose = () => rejectWithCode('websocket_blocked');
    socket.onmessage = (event: MessageEvent<string>) => {
      try {
        const { type } = JSON.parse(event.data) as { type: unknown };
        if (type === 'auth_required')
          return socket.send(JSON.stringify({ type: 'auth', access_token: token }));
        socket.onmessage = null;
        if (type === 'auth_ok') resolve();
        else rejectWithCode(type === 'auth_invalid' ? 'token_rejected' : 'reply_unexpected');
      } catch {
        rejectWithCode('reply_unexpected');
      }
    };
  });
}

/** One authenticated WebSocket. It never reconnects, and closes when its signal aborts. */
export class SocketClient {
  private readonly connection: Connection;
  /** Rejects when the socket closes, or a reply is too late or too large. */
  private readonly failure: Promise<never>;
  private failSocket: (error: SourceError) => void = () => undefined;

  private constructor(
    socket: WebSocket,
    private readonly config: ClientConfig,
    private readonly signal: AbortSignal,
  ) {
    this.failure = new Promise((_resolve, reject) => {
      this.failSocket = reject;
      socket.addEventListener('close', () => reject(new SourceError({ code: 'connection_lost' })));
      socket.addEventListener('message', (event: MessageEvent<string>) => {
        if (event.data.length > MAX_INPUT_BYTES)
          reject(new SourceError({ code: 'reply_too_large' }));
      });
    });
    this.connection = new Connection(socket as HaWebSocket, {
      setupRetry: 0,
      createSocket: () => this.failure,
    });
    this.failure.catch(() => this.connection.close());
  }

  static async openSocket(config: ClientConfig, signal: AbortSignal): Promise<SocketClient> {
    assertNotAborted(signal);
    const socket = config.network.createWebSocket(
      `${config.url.replace(/^http/, 'ws')}/api/websocket`,
    );
    signal.addEventListener('abort', () => socket.close());
    await raceWithTimeout(
      raceWithAbort(authenticateSocket(socket, config.token), signal),
      config.idleTimeoutMs,
      () => new SourceError({ code: 'websocket_blocked' }),
    );
    return new SocketClient(socket, config, signal);
  }

  private async awaitReply<Reply>(
    reply: Promise<Reply>,
    timeoutMs = this.config.idleTimeoutMs,
  ): Promise<Reply> {
    // A timeout ends the socket, so that later commands do not each wait for a silent host.
    const timer = setTimeout(
      () => this.failSocket(new SourceError({ code: 'timeout' })),
      timeoutMs,
    );
    try {
      return await raceWithAbort(Promise.race([this.failure, reply]), this.signal);
    } catch (failure) {
      throw convertFailure(failure);
    } finally {
      clearTimeout(timer);
    }
  }

  /** `schema` strips every field that the app does not use. */
  async sendCommand<Result>(
    command: { type: AllowedCommand } & Record<string, unknown>,
    schema: z.ZodType<Result>,
    timeoutMs?: number,
  ): Promise<Result> {
    const parsed = schema.safeParse(
      await this.awaitReply(this.connection.sendMessagePromise({ ...command }), timeoutMs),
    );
    if (!parsed.success) throw new SourceError({ code: 'reply_unexpected' });
    return parsed.data;
  }

  /** The events that a subscription sends within `durationMs`. It ends when the socket closes. */
  async collectEvents(type: AllowedCommand, durationMs: number): Promise<unknown[]> {
    const events: unknown[] = [];
    await this.awaitReply(
      this.connection.subscribeMessage(
        (event) => events.push(event),
        { type },
        { resubscribe: false },
      ),
    );
    await Promise.race([this.failure, waitForDelay(durationMs, this.signal)]);
    return [...events];
  }
}
