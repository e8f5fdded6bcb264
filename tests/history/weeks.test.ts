import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { buildDigest } from '@/lib/history/build-digest';
import { archiveEndedWeeks } from '@/lib/history/digest-archive';
import { getWeekRange, getWeekStart, listReminderTimes } from '@/lib/history/weeks';

import { saveScanAt } from './history-fixtures';
import { openDocuments } from '../storage/storage-fixtures';

afterEach(() => vi.unstubAllEnvs());

// Columns: time zone, week start, and in UTC the week's start, its end and its Sunday 18:00.
describe.each([
  ['UTC', '2026-12-28', '2026-12-28T00:00Z', '2027-01-04T00:00Z', '2027-01-03T18:00Z'],
  ['Asia/Kathmandu', '2027-01-04', '2027-01-03T18:15Z', '2027-01-10T18:15Z', '2027-01-10T12:15Z'],
  [
    'Pacific/Kiritimati',
    '2027-01-04',
    '2027-01-03T10:00Z',
    '2027-01-10T10:00Z',
    '2027-01-10T04:00Z',
  ],
  // Clocks go forward.
  ['Europe/Berlin', '2027-03-22', '2027-03-21T23:00Z', '2027-03-28T22:00Z', '2027-03-28T16:00Z'],
  ['America/Denver', '2027-03-08', '2027-03-08T07:00Z', '2027-03-15T06:00Z', '2027-03-15T00:00Z'],
  ['Australia/Sydney', '2027-09-27', '2027-09-26T14:00Z', '2027-10-03T13:00Z', '2027-10-03T07:00Z'],
  // This Sunday has no 00:00.
  ['America/Santiago', '2024-09-02', '2024-09-02T04:00Z', '2024-09-09T03:00Z', '2024-09-08T21:00Z'],
  // Clocks go back.
  ['Europe/Berlin', '2027-10-25', '2027-10-24T22:00Z', '2027-10-31T23:00Z', '2027-10-31T17:00Z'],
  ['America/Denver', '2027-11-01', '2027-11-01T06:00Z', '2027-11-08T07:00Z', '2027-11-08T01:00Z'],
  ['Australia/Sydney', '2027-03-29', '2027-03-28T13:00Z', '2027-04-04T14:00Z', '2027-04-04T08:00Z'],
])('in %s, the week of %s', (timeZone, weekStart, startText, endText, reminderText) => {
  const start = Date.parse(startText);
  const end = Date.parse(endText);
  beforeEach(() => {
    vi.stubEnv('TZ', timeZone);
  });

  it('runs from one local Monday 00:00 to the next', () => {
    expect(getWeekRange(weekStart)).toEqual({ start, end });
  });

  it('is the current week until its end, and last week from then on', () => {
    expect([getWeekStart(start), getWeekStart(end - 1), getWeekStart(end, -1)]).toEqual([
      weekStart,
      weekStart,
      weekStart,
    ]);
  });

  it('digests the scans of its first and last millisecond, and none outside', async () => {
    const documents = openDocuments();
    for (const [index, at] of [start - 1, start, end - 1, end].entries()) {
      await saveScanAt(documents, new Date(at).toISOString(), { homeScore: 70 + index });
    }
    expect(await buildDigest(documents, weekStart)).toMatchObject({
      scanCount: 2,
      firstScore: 71,
      lastScore: 72,
    });
  });

  it('is archived at its end and no earlier', async () => {
    const documents = openDocuments();
    await saveScanAt(documents, reminderText);
    await archiveEndedWeeks(documents, end - 1);
    expect(await documents.listNames('digest/')).toEqual([]);
    await archiveEndedWeeks(documents, end);
    expect(await documents.listNames('digest/')).toEqual([`digest/${weekStart}`]);
  });

  it('has its reminder at 18:00 when scheduled three weeks ahead', () => {
    const scheduledAt = getWeekRange(getWeekStart(start, -3)).start;
    expect(listReminderTimes(scheduledAt)[3]).toBe(Date.parse(reminderText));
  });

  it('keeps every later reminder on Sunday at 18:00', () => {
    const format = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      weekday: 'short',
      hour: '2-digit',
      minute: '2-digit',
    });
    expect(new Set(listReminderTimes(start).map((at) => format.format(at)))).toEqual(
      new Set(['Sun 18:00']),
    );
  });
});

it.each([
  ['2027-01-10T17:59', '2027-01-10T18:00'],
  ['2027-01-10T18:00', '2027-01-17T18:00'],
])('schedules the first reminder after %s for %s', (now, expectedTime) => {
  expect(listReminderTimes(Date.parse(now))[0]).toBe(Date.parse(expectedTime));
});
