export type AssistantAvailability =
  | 'available'
  | 'device_not_eligible'
  | 'system_too_old'
  | 'not_enabled'
  | 'model_not_ready'
  | 'platform_unsupported';

export interface AssistantRequest {
  instructions: string;
  prompt: string;
}

export interface AssistantReply {
  text: string;
  /** The device ids of the prompt on which the reply draws. */
  citedDeviceIds: string[];
}

export interface AssistantEngine {
  getAvailability: () => Promise<AssistantAvailability>;
  /** Each call is independent of earlier ones. Rejects on a model error and on abort. */
  generateReply: (request: AssistantRequest, signal: AbortSignal) => Promise<AssistantReply>;
}

export interface AssistantMessage {
  id: string;
  scanId: string | null;
  role: 'user' | 'assistant';
  text: string;
  usesHomeData: boolean;
  citedDeviceIds: string[];
}
