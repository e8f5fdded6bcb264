import { useEffect } from 'react';

import { useServices } from '@/src/store/services-context';

import { followAnswerLinks } from './follow-answer-links';
import { syncVoiceSummary } from './sync-voice-summary';

/** Mounted once, inside the navigation container. */
export function VoiceEffects(): null {
  const services = useServices();
  useEffect(() => syncVoiceSummary(services), [services]);
  useEffect(() => followAnswerLinks(), []);
  return null;
}
