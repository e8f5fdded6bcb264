import type { AssistantAvailability, FallbackReason } from '@/lib/model/assistant';

import { formatList } from './format';

export const REFUSAL_TEXT = 'I can only answer from your latest scan';
export const NO_SCAN_TEXT = 'Run a scan first';
export const CANCELLED_TEXT = 'Cancelled';

export type UnavailableReason = Exclude<AssistantAvailability, 'available'> | 'check_failed';

export const UNAVAILABLE_TEXTS: Record<UnavailableReason, { title: string; message: string }> = {
  device_not_eligible: {
    title: 'Chat needs Apple Intelligence',
    message:
      'The assistant runs only on your device, and the system reports that this one does not support Apple Intelligence.',
  },
  system_too_old: {
    title: 'Chat needs iOS 26',
    message:
      'The assistant runs only on your device. That takes iOS 26 or later, on a model that supports Apple Intelligence.',
  },
  not_enabled: {
    title: 'Apple Intelligence is off',
    message:
      'The assistant runs only on your device. To chat, turn on Apple Intelligence in Settings, under Apple Intelligence & Siri.',
  },
  model_not_ready: {
    title: 'The model is not ready yet',
    message:
      'Your device is still downloading or preparing Apple Intelligence. Wi-Fi and a charger speed that up.',
  },
  platform_unsupported: {
    title: 'Chat is not available on Android',
    message:
      "Android's on-device model library reports usage to Google. Hopsight keeps your data on this device, so it leaves that library out.",
  },
  check_failed: {
    title: 'Chat could not start',
    message: 'The system did not say whether its on-device model is available. Please try again.',
  },
};

export const FALLBACK_TEXTS: Record<FallbackReason, string> = {
  rejected: "The model's wording did not match your scan, so these are the plain facts.",
  timeout: 'The model took too long, so these are the plain facts.',
  failed: 'The model could not answer, so these are the plain facts.',
};

export const SUGGESTED_QUESTIONS = {
  problems: 'What should I fix first?',
  weak: 'Which devices are weak?',
  changes: 'What changed since the last scan?',
  battery: 'Are any batteries low?',
  health: 'How is my mesh doing?',
  inventory: 'How many devices do I have?',
} as const;

export function formatDeviceQuestion(deviceName: string, isOffline: boolean): string {
  return isOffline ? `Why is ${deviceName} offline?` : `What is wrong with ${deviceName}?`;
}

export function describeUnmatchedPhrases(phrases: readonly string[], hasClosest: boolean): string {
  const quotedPhrases = formatList(phrases.map((phrase) => `“${phrase}”`));
  return `Nothing in your latest scan matches ${quotedPhrases}. ${hasClosest ? 'For the closest match:' : 'For your whole home:'}`;
}

export function describeOmittedItems(omittedCount: number): string {
  return `The list is cut: ${omittedCount} more not shown.`;
}
