import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while mounted, since a locked phone suspends the app and its reads. */
export function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
