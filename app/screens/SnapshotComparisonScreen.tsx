export function SnapshotComparisonScreen(): null {
  return null;
}
