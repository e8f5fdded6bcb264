import { expect, it } from 'vitest';

import { buildReport, exportText, parseCsv } from './export-fixtures';

const report = await buildReport({ hiddenBorderRouter: true });

function renameDevices(displayName) {
  return { ...report, devices: report.devices.map((device) => ({ ...device, displayName })) };
}

function listNameCells(displayName) {
  const renamed = renameDevices(displayName);
  const [deviceRow] = parseCsv(exportText(renamed, 'devices_csv'));
  const [linkRow] = parseCsv(exportText(renamed, 'links_csv'));
  return [deviceRow.displayName, linkRow.fromDisplayName, linkRow.toDisplayName];
}

it('starts with a UTF-8 byte order mark, for Excel', () => {
  const bytes = Buffer.from(exportText(report, 'devices_csv'));
  expect(bytes.subarray(0, 6).toString('hex')).toBe(`efbbbf${Buffer.from('id,').toString('hex')}`);
});

it("writes one row per device, under the data model's field names", () => {
  const rows = parseCsv(exportText(report, 'devices_csv'));
  const device = report.devices.find(
    ({ threadRole, reachable }) => threadRole === 'router' && reachable,
  );
  const { score, grade } = report.deviceScores.find(({ deviceId }) => deviceId === device.id);
  expect(rows).toHaveLength(report.devices.length);
  expect(rows.find(({ id }) => id === device.id)).toMatchObject({
    displayName: device.displayName,
    modelName: device.modelName,
    transport: 'thread',
    threadRole: 'router',
    isBorderRouter: 'false',
    extAddress: device.hardwareKeys.extAddress,
    score: String(score),
    grade,
    createdAt: '2027-01-06T12:00:00.000Z',
    lastSeenAt: '2027-01-06T13:00:00.000Z',
  });
});

it('leaves what was not measured empty', () => {
  const row = parseCsv(exportText(report, 'devices_csv')).at(-1);
  expect(row).toMatchObject({ unidentified: 'true', score: '', grade: '', lastSeenAt: '' });
});

it('keeps a negative RSSI a number', () => {
  const links = [{ ...report.links[0], avgRssi: -90, lastRssi: -91 }];
  expect(exportText({ ...report, links }, 'links_csv')).toContain(',-90,-91,');
});

it('writes only the header when there are no links', () => {
  expect(exportText({ ...report, links: [] }, 'links_csv')).toMatch(/^\ufeffscanId,[\w,]+\r\n$/);
});

it.each(['=1+1', '+1', '-2+3', '@SUM(A1)', '\t=1', '\r=1', '  =1', '=1+1\nnext', '＝1'])(
  'makes the formula %j text',
  (name) => {
    expect(listNameCells(name)).toEqual(Array(3).fill(`'${name}`));
  },
);

it.each(['Café Übergang', '客厅灯 💡', 'a,b', 'say "hi"', 'two\nlines', 'two\r\nlines', 'a|b;c'])(
  'keeps the name %j intact',
  (name) => {
    expect(listNameCells(name)).toEqual(Array(3).fill(name));
  },
);
