import type { Grade } from './grade';
import type { Transport } from './record';
import type { Timestamp } from './time';

/** Each topic has a deep link, `hopsight://answer/<topic>`. */
export const ANSWER_TOPICS = ['score', 'attention', 'changes'] as const;
export type AnswerTopic = (typeof ANSWER_TOPICS)[number];

export interface AutomationDevice {
  id: string;
  name: string;
  room: string | null;
  score: number | null;
  grade: Grade | null;
  reachable: boolean | null;
  transport: Transport;
  needsAttention: boolean;
}

/** What App Intents answer from. They can run before JavaScript starts. */
export interface VoiceSummary {
  scannedAt: Timestamp;
  homeScore: number | null;
  /** Finished sentences. The intent appends the scan's age. */
  answers: Record<AnswerTopic, string>;
  devices: AutomationDevice[];
}

/** Calls take effect in the order in which they are made. */
export interface VoiceSummaryStore {
  writeSummary: (summary: VoiceSummary) => Promise<void>;
  removeSummary: () => Promise<void>;
}
