import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer } from 'react';

import { createWatchScheduler } from '@/lib/history/watch-scheduler';
import type { Services } from '@/lib/model/services';
import { memoizeByReference } from '@/lib/util/collections';
import { useDialogStore } from '@/src/store/dialog-store';
import { useServices } from '@/src/store/services-context';

import { runWatchRound, type WatchRound } from './run-watch-round';
import { useIsForeground } from '../history/use-is-foreground';

/** Outlives the screen, so that reopening it does not shorten the interval. */
const getWatchScheduler = memoizeByReference((_services: Services) => createWatchScheduler());

export interface WatchLog {
  checkCount: number;
  lastRound: WatchRound | null;
  /** Newest first. */
  roundsWithChanges: WatchRound[];
}

const EMPTY_LOG: WatchLog = { checkCount: 0, lastRound: null, roundsWithChanges: [] };

function appendRound({ checkCount, roundsWithChanges }: WatchLog, round: WatchRound): WatchLog {
  return {
    checkCount: round.succeeded ? checkCount + 1 : checkCount,
    lastRound: round,
    roundsWithChanges:
      round.sentences.length > 0 ? [round, ...roundsWithChanges] : roundsWithChanges,
  };
}

/** Rescans while `isStarted`, for as long as the screen is in front and the app in the foreground. */
export function useWatch(isStarted: boolean): { log: WatchLog; isActive: boolean } {
  const services = useServices();
  const showError = useDialogStore((state) => state.showError);
  const isFocused = useIsFocused();
  const isActive = useIsForeground() && isFocused && isStarted;
  const [log, logRound] = useReducer(appendRound, EMPTY_LOG);

  useEffect(() => {
    if (!isActive) return;
    const controller = new AbortController();
    const repeatRound = getWatchScheduler(services);
    repeatRound(async () => {
      const round = await runWatchRound(services, controller.signal);
      if (round) logRound(round);
    }, controller.signal).catch(showError);
    return () => controller.abort();
  }, [services, isActive, showError]);
  return { log, isActive };
}
