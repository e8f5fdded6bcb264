import { ANSWER_TOPICS, type AnswerTopic } from '@/lib/model/voice-summary';

const ANSWER_LINK = /^hopsight:\/\/answer\/(\w+)\/?(?:[?#].*)?$/;

/** The topic of `hopsight://answer/<topic>`, or null for any other URL. Parameters are ignored. */
export function parseAnswerLink(url: string): AnswerTopic | null {
  const name = ANSWER_LINK.exec(url.toLowerCase())?.[1];
  return ANSWER_TOPICS.find((topic) => topic === name) ?? null;
}
