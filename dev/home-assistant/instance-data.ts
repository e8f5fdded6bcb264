import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ServerMode } from './stand-in-config';
import {
  buildDiagnosticsText,
  buildHomeAssistantReplies,
  type HomeAssistantReplies,
} from '../simulator/home-assistant-data';
import type { SimulatedHome } from '../simulator/types';

export interface InstanceData {
  diagnosticsText: string;
  replies: HomeAssistantReplies;
}

/** Tests change `data` and `mode` between requests, and assert on the rest. */
export interface ServerState {
  data: InstanceData;
  mode: ServerMode;
  /** Serve whichever simulated home the preview's controls select. */
  followsPreview: boolean;
  /** The time from which history rows count their `hoursAgo`. */
  historyOrigin: number;
  redirectTarget: string;
  requestedPaths: string[];
  commands: Record<string, unknown>[];
  failedLoginCount: number;
}

export function buildInstanceData(home: SimulatedHome): InstanceData {
  return { diagnosticsText: buildDiagnosticsText(home), replies: buildHomeAssistantReplies(home) };
}

/** Reads `scan-N.diagnostics.json` and `scan-N.replies.json` from a case directory. */
export function readCaseData(directory: string, scanNumber: number): InstanceData {
  const readText = (part: string): string =>
    readFileSync(path.join(directory, `scan-${scanNumber}.${part}.json`), 'utf8');
  return {
    diagnosticsText: readText('diagnostics'),
    replies: JSON.parse(readText('replies')) as HomeAssistantReplies,
  };
}
