import { expect, it, vi } from 'vitest';

import { CancelledError } from '@/lib/util/cancellation';
import { createAssistantServices } from '@/src/platform/assistant';

const REQUEST = { instructions: 'Answer from the facts.', prompt: 'Which devices are weak?' };

function createUnresponsiveModel() {
  const bridge = { generateReply: vi.fn(() => new Promise(() => {})), cancelReply: vi.fn() };
  return { bridge, engine: createAssistantServices(bridge).assistant };
}

it('reports platform_unsupported without the native module', async () => {
  const { assistant } = createAssistantServices(null);
  expect(await assistant.getAvailability()).toBe('platform_unsupported');
});

it('cancels only the aborted request', async () => {
  const { bridge, engine } = createUnresponsiveModel();
  const controller = new AbortController();
  const abortedReply = engine.generateReply(REQUEST, controller.signal);
  void engine.generateReply(REQUEST, new AbortController().signal);
  controller.abort();
  await expect(abortedReply).rejects.toBeInstanceOf(CancelledError);
  const [abortedRequestId] = bridge.generateReply.mock.calls[0];
  expect(bridge.cancelReply.mock.calls).toEqual([[abortedRequestId]]);
});

it('does not start the model for an aborted signal', async () => {
  const { bridge, engine } = createUnresponsiveModel();
  await expect(engine.generateReply(REQUEST, AbortSignal.abort())).rejects.toThrow(CancelledError);
  expect(bridge.generateReply).not.toHaveBeenCalled();
});
