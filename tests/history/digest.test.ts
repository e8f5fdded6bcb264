import { beforeEach, describe, expect, it } from 'vitest';

import { buildDigest, omitMutedDevices } from '@/lib/history/build-digest';
import { archiveEndedWeeks, loadDigests } from '@/lib/history/digest-archive';
import type { Change } from '@/lib/model/change';
import type { Digest } from '@/lib/model/digest';
import type { HomeDocuments } from '@/lib/storage/home-repository';
import { formatDigestText } from '@/lib/wording/digest';

import {
  createDrop,
  createGradeChange,
  createRecovery,
  NAMES,
  saveScanAt,
} from './history-fixtures';
import { openDocuments } from '../storage/storage-fixtures';

const WEEK_START = '2027-01-04';

let documents: HomeDocuments;
beforeEach(() => {
  documents = openDocuments();
});

/** Saves one scan a day from Monday on, each with its list of changes. */
async function buildDigestFromChanges(...changesByScan: Change[][]) {
  for (const [index, changes] of changesByScan.entries()) {
    await saveScanAt(documents, `2027-01-0${4 + index}T12:00`, { changes });
  }
  const { worse, improved } = await buildDigest(documents, WEEK_START);
  return { worse, improved };
}

describe('worse and improved', () => {
  it('join successive grade changes into one', async () => {
    expect(
      await buildDigestFromChanges(
        [createGradeChange('d1', 'A', 'C')],
        [createGradeChange('d1', 'C', 'B')],
      ),
    ).toEqual({ worse: [createGradeChange('d1', 'A', 'B')], improved: [] });
  });

  it('leave out what was undone within the week', async () => {
    expect(
      await buildDigestFromChanges(
        [createDrop('d1'), createGradeChange('d1', 'A', 'B')],
        [createRecovery('d1'), createGradeChange('d1', 'B', 'A')],
      ),
    ).toEqual({ worse: [], improved: [] });
  });

  it('list an offline device once, without its grade', async () => {
    const { worse } = await buildDigestFromChanges(
      [],
      [createDrop('d1'), createGradeChange('d1', 'A', 'B')],
    );
    expect(worse).toEqual([createDrop('d1')]);
  });

  it('list a device that came back as improved, although its grade still fell', async () => {
    expect(
      await buildDigestFromChanges([createGradeChange('d1', 'B', 'C')], [createRecovery('d1')]),
    ).toEqual({ worse: [], improved: [createRecovery('d1')] });
  });

  it('include the mesh grade', async () => {
    const { improved } = await buildDigestFromChanges([], [createGradeChange(null, 'D', 'A')]);
    expect(improved).toEqual([createGradeChange(null, 'D', 'A')]);
  });

  it('leave out a device that was then removed', async () => {
    const { worse } = await buildDigestFromChanges(
      [createDrop('d1')],
      [{ kind: 'removed', deviceId: 'd1' }],
    );
    expect(worse).toEqual([]);
  });
});

describe('flapping', () => {
  const listFlapping = async () => (await buildDigest(documents, WEEK_START)).flapping;

  it('counts a drop once, however many scans repeat it', async () => {
    const dropTimes = { d1: ['2027-01-04T01:00', '2027-01-04T02:00'], d2: ['2027-01-04T03:00'] };
    await saveScanAt(documents, '2027-01-05T12:00', { dropTimes });
    await saveScanAt(documents, '2027-01-06T12:00', { dropTimes });
    expect(await listFlapping()).toEqual([{ deviceId: 'd1', dropCount: 2 }]);
  });

  it('counts a drop once when Home Assistant later dates it earlier', async () => {
    await saveScanAt(documents, '2027-01-05T12:00', { dropTimes: { d1: ['2027-01-05T12:00'] } });
    await saveScanAt(documents, '2027-01-06T12:00', { dropTimes: { d1: ['2027-01-05T09:30'] } });
    expect(await listFlapping()).toEqual([]);
  });

  it('leaves out drops of the week before', async () => {
    await saveScanAt(documents, '2027-01-05T12:00', {
      dropTimes: { d1: ['2027-01-03T23:59', '2027-01-04T00:00'] },
    });
    expect(await listFlapping()).toEqual([]);
  });

  it('goes on counting after the clock is set back', async () => {
    const futureDrop = '2027-06-01T12:00';
    await saveScanAt(documents, futureDrop, { dropTimes: { d1: [futureDrop] } });
    await saveScanAt(documents, '2027-01-05T12:00', {
      dropTimes: { d1: ['2027-01-05T01:00', '2027-01-05T02:00', futureDrop] },
    });
    expect(await listFlapping()).toEqual([{ deviceId: 'd1', dropCount: 2 }]);
  });
});

describe('the archive', () => {
  it('gains every week that ended while the app was closed', async () => {
    await saveScanAt(documents, '2027-01-06T12:00');
    await saveScanAt(documents, '2027-01-13T12:00');
    await archiveEndedWeeks(documents, Date.parse('2027-03-03T12:00'));
    expect(await documents.listNames('digest/')).toEqual([
      'digest/2027-01-04',
      'digest/2027-01-11',
    ]);
  });

  it('lists this week, last week and the earlier weeks that have a scan', async () => {
    await saveScanAt(documents, '2027-01-06T12:00');
    const digests = await loadDigests(documents, Date.parse('2027-03-03T12:00'));
    expect(digests.map((digest) => digest.weekStart)).toEqual([
      '2027-03-01',
      '2027-02-22',
      WEEK_START,
    ]);
  });

  it('takes in Sunday night’s drops when Monday’s scan reports them', async () => {
    const monday = '2027-01-11T08:00';
    await saveScanAt(documents, '2027-01-06T12:00');
    await archiveEndedWeeks(documents, Date.parse(monday));
    await saveScanAt(documents, monday, {
      dropTimes: { d1: ['2027-01-10T22:00', '2027-01-10T23:00'] },
    });
    const [, lastWeek] = await loadDigests(documents, Date.parse(monday));
    expect(lastWeek?.flapping).toEqual([{ deviceId: 'd1', dropCount: 2 }]);
  });

  it('reopens a week that a wrong clock had ended', async () => {
    await saveScanAt(documents, '2027-01-05T12:00');
    await archiveEndedWeeks(documents, Date.parse('2027-06-01T12:00'));
    await saveScanAt(documents, '2027-01-06T12:00');
    const [thisWeek] = await loadDigests(documents, Date.parse('2027-01-06T13:00'));
    expect(thisWeek?.scanCount).toBe(2);
  });
});

describe('the shared text', () => {
  const digest: Digest = {
    weekStart: WEEK_START,
    scanCount: 2,
    firstScore: 95,
    lastScore: 91,
    worse: [createDrop('d1')],
    flapping: [{ deviceId: 'd2', dropCount: 3 }],
    improved: [createGradeChange('d3', 'C', 'A')],
  };

  it('holds the week, the score and the three sections', () => {
    expect(formatDigestText(NAMES, digest).split('\n\n')).toEqual([
      'Hopsight digest, 4 Jan – 10 Jan 2027',
      'The home score fell from 95 to 91, over 2 scans.',
      'Got worse\n- Plug went offline',
      'Kept dropping in and out\n- Lamp dropped 3 times',
      'Improved\n- Lock rose from C to A',
    ]);
  });

  it('says "Not enough scans" under two', () => {
    expect(formatDigestText(NAMES, { ...digest, scanCount: 1 })).toMatch(
      /2027\n\nNot enough scans$/,
    );
  });

  it('names no muted device', () => {
    const text = formatDigestText(NAMES, omitMutedDevices(digest, ['d1', 'd2', 'd3']));
    expect(text).not.toMatch(/Plug|Lamp|Lock/);
  });

  it('gives no number for a score that was not measured', () => {
    const text = formatDigestText(NAMES, { ...digest, firstScore: null, lastScore: null });
    expect(text).toContain('The home score was not measured');
  });

  it('counts the lines that it leaves out of a long section', () => {
    const worse = Array.from({ length: 250 }, (_, index) => createDrop(`d${index}`));
    expect(formatDigestText(NAMES, { ...digest, worse })).toContain('- And 225 more');
  });
});
