import type { Services } from '@/lib/model/services';
import { getActiveHaUrl } from '@/lib/model/settings';
import type { HomeSource, SourceOutcome } from '@/lib/model/source';
import { getSourceIssue } from '@/lib/model/source-issue';
import { createUnansweredOutcome } from '@/lib/scan/source-outcome';
import { createHomeAssistantSource } from '@/lib/sources/home-assistant/home-assistant-source';
import { assertNotAborted, CancelledError, raceWithAbort } from '@/lib/util/cancellation';

import { loadClientConfig } from './home-assistant-config';
import {
  askForHome,
  confirmAtSelectedHome,
  isFirstScanOfFurtherHome,
  selectHome,
} from './home-selection';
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
    const home = homes.length > 1 ? await askForHome(services, homes) : homes[0];
    if (home === null) throw new CancelledError();
    if (home) await selectHome(services, home);
  }
  return 'ready';
}

/** The sources of the next scan. Null when home permission is denied and no other source is set up. */
export async function prepareScanSources(
  services: Services,
  { isUserInitiated }: { isUserInitiated: boolean },
  signal: AbortSignal,
): Promise<ScanSources | null> {
  // A home service that fails here fails again as a source, which leaves the others running.
  const homeService = await prepareHomeService(services, signal).catch((error: unknown) => {
    if (error instanceof CancelledError) throw error;
    return 'ready';
  });
  assertNotAborted(signal);
  const { settings } = getSettingsStore(services).getState();
  const { localOnly, haTokenRejected } = settings;
  const haUrl = getActiveHaUrl(settings);
  let sources = [...services.phoneSources];
  const omittedOutcomes: SourceOutcome[] = [];

  if (homeService === 'denied') {
    if (haUrl === null || localOnly) return null;
    sources = sources.filter((source) => source.channel === 'discovery');
    omittedOutcomes.push(createUnansweredOutcome('home', { code: 'home_permission_denied' }));
  } else if (homeService === 'absent') {
    omittedOutcomes.push(createUnansweredOutcome('home'));
  }

  if (
    isFirstScanOfFurtherHome(services) &&
    !(isUserInitiated && (await confirmAtSelectedHome(services)))
  ) {
    sources = sources.filter((source) => source.channel !== 'discovery');
    omittedOutcomes.push(createUnansweredOutcome('discovery', { code: 'away_from_home' }));
  }

  if (haUrl !== null && localOnly) {
    omittedOutcomes.push(createUnansweredOutcome('home_assistant', { code: 'local_only' }));
  } else if (haUrl !== null && haTokenRejected && !isUserInitiated) {
    omittedOutcomes.push(createUnansweredOutcome('home_assistant', { code: 'token_rejected' }));
  } else if (haUrl !== null) {
    try {
      sources.push(createHomeAssistantSource(await loadClientConfig(services, haUrl)));
    } catch (error) {
      omittedOutcomes.push(createUnansweredOutcome('home_assistant', getSourceIssue(error)));
    }
  }
  return { sources, omittedOutcomes };
}
