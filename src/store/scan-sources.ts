import type { Services } from '@/lib/model/services';
import type { HomeSource, SourceOutcome } from '@/lib/model/source';
import { getSourceIssue } from '@/lib/model/source-issue';
import { createUnansweredOutcome } from '@/lib/scan/source-outcome';
import { createHomeAssistantSource } from '@/lib/sources/home-assistant/home-assistant-source';
import { assertNotAborted, CancelledError, raceWithAbort } from '@/lib/util/cancellation';

import { loadClientConfig } from './home-assistant-config';
import { askForHome, selectHome } from './home-selection';
import { getSettingsStore } from './settings-store';

export interface ScanSources {
  sources: HomeSource[];
  omittedOutcomes: SourceOutcome[];
}

async function prepareHomeService(
  services: Services,
  signal: AbortSignal,
): Promise<'ready' | 'denied' | 'absent'> {
  const { homeAccess } = services;
  if (!homeAccess) return 'absent';
  if (!(await raceWithAbort(homeAccess.requestPermission(), signal))) return 'denied';
  if (getSettingsStore(services).getState().settings.selectedHomeId === null) {
    const homes = await raceWithAbort(homeAccess.listHomes(), signal);
    const homeId = homes.length > 1 ? await askForHome(services, homes) : homes[0]?.id;
    if (homeId === null) throw new CancelledError();
    if (homeId) await selectHome(services, homeId);
  }
  return 'ready';
}

/** The sources of the next scan. Null when home permission is denied and no other source is set up. */
export async function prepareScanSources(
  services: Services,
  signal: AbortSignal,
): Promise<ScanSources | null> {
  // A home service that fails here fails again as a source, which leaves the others running.
  const homeService = await prepareHomeService(services, signal).catch((error: unknown) => {
    if (error instanceof CancelledError) throw error;
    return 'ready';
  });
  assertNotAborted(signal);
  const { haUrl, localOnly } = getSettingsStore(services).getState().settings;
  let sources = [...services.phoneSources];
  const omittedOutcomes: SourceOutcome[] = [];

  if (homeService === 'denied') {
    if (haUrl === null || localOnly) return null;
    sources = sources.filter((source) => source.channel === 'discovery');
    omittedOutcomes.push(createUnansweredOutcome('home', { code: 'home_permission_denied' }));
  } else if (homeService === 'absent') {
    omittedOutcomes.push(createUnansweredOutcome('home'));
  }

  if (haUrl !== null && localOnly) {
    omittedOutcomes.push(createUnansweredOutcome('home_assistant', { code: 'local_only' }));
  } else if (haUrl !== null) {
    try {
      sources.push(createHomeAssistantSource(await loadClientConfig(services, haUrl)));
    } catch (error) {
      omittedOutcomes.push(createUnansweredOutcome('home_assistant', getSourceIssue(error)));
    }
  }
  return { sources, omittedOutcomes };
}
