export function HistoryEffects(): null {
  return null;
}
