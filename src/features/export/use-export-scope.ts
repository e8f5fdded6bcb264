import { useEffect, useState } from 'react';

import type { ScanReport } from '@/lib/model/scan';
import type { Snapshot } from '@/lib/model/snapshot';
import { listSnapshots, loadSnapshotReport } from '@/lib/storage/snapshot-repository';
import { formatDateTime, joinDetails } from '@/lib/wording/format';
import { useDialogStore } from '@/src/store/dialog-store';
import { useHomeStore, type ViewedScan } from '@/src/store/home-store';

/** A scan that can be exported. */
export interface ExportScope {
  id: string;
  title: string;
  detail: string;
  /** Null for a snapshot that has to be read from storage. */
  report: ScanReport | null;
}

export interface ScopeSelection {
  scopes: ExportScope[];
  /** Undefined when there is nothing to export. */
  selectedId: string | undefined;
  selectScope: (scopeId: string) => void;
  /** Null while a snapshot is read, and after `loadError`. */
  report: ScanReport | null;
  loadError: unknown;
}

interface SnapshotResult {
  snapshotId: string;
  report?: ScanReport;
  error?: unknown;
}

function listOpenScopes(viewedScan: ViewedScan | null, latest: ScanReport | null): ExportScope[] {
  const scopes: ExportScope[] = [];
  if (viewedScan) {
    const { kind, title, report } = viewedScan;
    const label = kind === 'guest' ? 'Guest home' : 'Open snapshot';
    const detail = joinDetails([label, formatDateTime(report.scan.finishedAt)]);
    scopes.push({ id: 'viewed', title, detail, report });
  }
  if (latest) {
    const detail = formatDateTime(latest.scan.finishedAt);
    scopes.push({ id: 'latest', title: 'Latest scan', detail, report: latest });
  }
  return scopes;
}

function createSnapshotScope({ id, name, scannedAt }: Snapshot): ExportScope {
  const detail = joinDetails(['Snapshot', formatDateTime(scannedAt)]);
  return { id, title: name, detail, report: null };
}

/** Starts with `initialSnapshotId`, or else with the scan on screen. */
export function useExportScope(initialSnapshotId: string | undefined): ScopeSelection {
  const documents = useHomeStore((state) => state.runner?.documents);
  const viewedScan = useHomeStore((state) => state.viewedScan);
  const latestReport = useHomeStore((state) => state.latestReport);
  const showError = useDialogStore((state) => state.showError);
  const [chosenId, selectScope] = useState(initialSnapshotId);
  const [snapshots, setSnapshots] = useState<Snapshot[]>([]);
  const [snapshotResult, setSnapshotResult] = useState<SnapshotResult>();

  const openScopes = listOpenScopes(viewedScan, latestReport);
  const selectedId = chosenId ?? openScopes[0]?.id;
  const openReport = openScopes.find(({ id }) => id === selectedId)?.report;
  const snapshotId = openReport ? undefined : selectedId;

  useEffect(() => {
    if (documents) listSnapshots(documents).then(setSnapshots, showError);
  }, [documents, showError]);

  useEffect(() => {
    if (!documents || snapshotId === undefined) return;
    let isCurrent = true;
    loadSnapshotReport(documents, snapshotId).then(
      (report) => isCurrent && setSnapshotResult({ snapshotId, report }),
      (error: unknown) => isCurrent && setSnapshotResult({ snapshotId, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [documents, snapshotId]);

  const currentResult = snapshotResult?.snapshotId === snapshotId ? snapshotResult : undefined;
  return {
    scopes: [...openScopes, ...snapshots.map(createSnapshotScope)],
    selectedId,
    selectScope,
    report: openReport ?? currentResult?.report ?? null,
    loadError: currentResult?.error,
  };
}
