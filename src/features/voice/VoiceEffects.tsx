export function VoiceEffects(): null {
  return null;
}
