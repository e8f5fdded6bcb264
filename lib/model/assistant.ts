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
  /** The prompt's tags of the devices on which the reply draws. */
  citedDeviceIds: string[];
}

export interface AssistantEngine {
  getAvailability: () => Promise<AssistantAvailability>;
  /** Each call is independent of earlier ones. Rejects on a model error and on abort. */
  generateReply: (request: AssistantRequest, signal: AbortSignal) => Promise<AssistantReply>;
}

/** Why the plain facts are shown in place of the model's reply. */
export type FallbackReason = 'rejected' | 'timeout' | 'failed';

export interface MessageContent {
  text: string;
  usesHomeData: boolean;
  citedDeviceIds: string[];
  /** The facts behind a reply that the model worded. */
  factsText?: string;
  /** The model saw only the start of a list. */
  hasTruncatedList?: boolean;
  fallbackReason?: FallbackReason;
}

export interface AssistantMessage extends MessageContent {
  id: string;
  scanId: string | null;
  role: 'user' | 'assistant';
}
