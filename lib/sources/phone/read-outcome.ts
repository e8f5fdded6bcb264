import type { AttributeReply, NativeError } from './home-bridge';

/** `unsupported` is an answer: the device does not implement the path. */
export type ReadOutcome = 'ok' | 'unsupported' | 'refused' | 'timeout';

export const MATTER_TIMEOUT_ERROR: NativeError = { domain: 'MTRErrorDomain', code: 9 };

/** The codes of this domain are the Matter status codes that the device itself returns. */
export const INTERACTION_ERROR_DOMAIN = 'MTRInteractionErrorDomain';
export const UNSUPPORTED_STATUS = { endpoint: 0x7f, attribute: 0x86, cluster: 0xc3 };

/** Only a timeout says that a device is unreachable. An unknown error counts as a refusal. */
export function getReadOutcome(reply: AttributeReply | null): ReadOutcome {
  if (reply === null) return 'timeout';
  if (!reply.error || Object.keys(reply.attributes).length > 0) return 'ok';
  const { domain, code } = reply.error;
  if (domain === MATTER_TIMEOUT_ERROR.domain && code === MATTER_TIMEOUT_ERROR.code) {
    return 'timeout';
  }
  const isUnsupported =
    domain === INTERACTION_ERROR_DOMAIN && Object.values(UNSUPPORTED_STATUS).includes(code);
  return isUnsupported ? 'unsupported' : 'refused';
}

export function isFailedRead(outcome: ReadOutcome): boolean {
  return outcome === 'refused' || outcome === 'timeout';
}
