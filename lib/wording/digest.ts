import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';

import { getWeekRange } from '@/lib/history/weeks';
import { type Digest, hasEnoughScans, MIN_DIGEST_SCAN_COUNT } from '@/lib/model/digest';
import type { Timestamp } from '@/lib/model/time';

import { formatWeek } from './calendar';
import { describeChanges, type DeviceSentence } from './comparison';
import { getDeviceName, type NameSource } from './device-names';
import { formatCount, formatTimes, joinDetails } from './format';

export const NOT_ENOUGH_SCANS = 'Not enough scans';

export const DIGEST_REMINDER_TEXT = {
  title: 'Your week at home',
  body: 'See what got worse, what kept dropping and what improved.',
};

/** Keeps shared text short enough for a message after a home-wide outage. */
const MAX_SHARED_LINE_COUNT = 25;

export interface DigestSection {
  key: 'worse' | 'flapping' | 'improved';
  title: string;
  shortTitle: string;
  emptyText: string;
  sentences: DeviceSentence[];
}

export function getWeekTitle(weekStart: string, now: Timestamp): string {
  const ageInWeeks = differenceInCalendarISOWeeks(now, getWeekRange(weekStart).start);
  if (ageInWeeks <= 0) return 'This week so far';
  return ageInWeeks === 1 ? 'Last week' : `${ageInWeeks} weeks ago`;
}

export function describeMissingScans({ scanCount }: Digest): string {
  return `A digest needs at least ${MIN_DIGEST_SCAN_COUNT} scans in a week, and this one has ${scanCount === 0 ? 'none' : `only ${scanCount}`}.`;
}

export function describeWeekScore({ firstScore, lastScore, scanCount }: Digest): string {
  const scans = formatCount(scanCount, 'scan');
  if (firstScore === null || lastScore === null)
    return `The home score was not measured in ${scans}.`;
  if (firstScore === lastScore)
    return `The home score began and ended at ${lastScore}, over ${scans}.`;
  return `The home score ${lastScore > firstScore ? 'rose' : 'fell'} from ${firstScore} to ${lastScore}, over ${scans}.`;
}

/** One line for the archive's list. */
export function summarizeDigest(digest: Digest): string {
  if (!hasEnoughScans(digest)) return NOT_ENOUGH_SCANS;
  const { worse, flapping, improved } = digest;
  const counts = joinDetails([
    worse.length > 0 && `${worse.length} worse`,
    flapping.length > 0 && `${flapping.length} kept dropping`,
    improved.length > 0 && `${improved.length} improved`,
  ]);
  return counts || 'No lasting change';
}

export function describeDigestSections(names: NameSource, digest: Digest): DigestSection[] {
  return [
    {
      key: 'worse',
      title: 'Got worse',
      shortTitle: 'Worse',
      emptyText: 'Nothing got worse.',
      sentences: describeChanges(names, digest.worse),
    },
    {
      key: 'flapping',
      title: 'Kept dropping in and out',
      shortTitle: 'Dropping',
      emptyText: 'No device kept dropping.',
      sentences: digest.flapping.map(({ deviceId, dropCount }) => ({
        deviceId,
        text: `${getDeviceName(names, deviceId)} dropped ${formatTimes(dropCount)}`,
      })),
    },
    {
      key: 'improved',
      title: 'Improved',
      shortTitle: 'Better',
      emptyText: 'Nothing improved.',
      sentences: describeChanges(names, digest.improved),
    },
  ];
}

function formatSection({ title, emptyText, sentences }: DigestSection): string {
  const lines = sentences.slice(0, MAX_SHARED_LINE_COUNT).map(({ text }) => `- ${text}`);
  if (sentences.length > lines.length) lines.push(`- And ${sentences.length - lines.length} more`);
  return `${title}\n${lines.join('\n') || emptyText}`;
}

/** The plain text that Share sends. */
export function formatDigestText(names: NameSource, digest: Digest): string {
  const paragraphs = hasEnoughScans(digest)
    ? [describeWeekScore(digest), ...describeDigestSections(names, digest).map(formatSection)]
    : [NOT_ENOUGH_SCANS];
  return [`Hopsight digest, ${formatWeek(digest.weekStart)}`, ...paragraphs].join('\n\n');
}
