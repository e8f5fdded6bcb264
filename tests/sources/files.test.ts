import { readFileSync } from 'node:fs';

import { JSONStringify } from 'json-with-bigint';
import { describe, expect, it, vi } from 'vitest';

import { createSimulatedHome } from '@/dev/simulator/create-home';
import { buildDiagnosticsDump, buildDiagnosticsText } from '@/dev/simulator/home-assistant-data';
import { listIdentifiedDevices } from '@/lib/model/device';
import { readFiles } from '@/lib/sources/files/read-files';
import { getDeviceName } from '@/lib/wording/device-names';

import { createSignal, importContents, openRunner } from '../support/runner';
import { getSharedPath, listRealDumpPaths, SHARED_DIR } from '../support/shared-data';

const dump = buildDiagnosticsDump(createSimulatedHome({ seed: 5, deviceCount: 20 }));
const dumpText = JSONStringify(dump);
const { info, nodes } = dump.data.server;

function roundNumbers(text: string) {
  return JSON.stringify(JSON.parse(text), null, 2);
}

function summarizeReport(report) {
  const getName = (id) => id && getDeviceName(report, id);
  return {
    subGrades: report.scan.subGrades,
    names: report.devices.map((device) => device.displayName).sort(),
    links: report.links
      .map((link) => `${getName(link.fromDeviceId)} > ${getName(link.toDeviceId)}`)
      .sort(),
    routes: report.routes
      .map((route) => `${getName(route.deviceId)} > ${getName(route.nextHopDeviceId)}`)
      .sort(),
    networkCount: report.networks.length,
  };
}

describe('a diagnostics file', () => {
  it.each([
    ['without its envelope', [JSONStringify(dump.data)]],
    [
      'as one file per device',
      nodes.map((node) => JSONStringify({ data: { server_info: info, node } })),
    ],
    ['as bare node dumps', nodes.map((node) => JSONStringify(node))],
    ['as a list of nodes', [JSONStringify(nodes)]],
    ['twice in one scan', [dumpText, dumpText]],
    ['beside a bare dump of one of its nodes', [dumpText, JSONStringify(nodes[0])]],
    ['with a byte order mark', [`\ufeff${dumpText}`]],
    ['with CRLF line ends', [`${dumpText.replaceAll(',"', ',\r\n"')}\r\n`]],
    ['with rounded addresses', [roundNumbers(dumpText)]],
  ])('gives the same result %s', async (_form, contents) => {
    expect(summarizeReport((await importContents(contents)).report)).toEqual(
      summarizeReport((await importContents([dumpText])).report),
    );
  });

  it('says when it was rounded, and is still complete', async () => {
    const { report } = await importContents([roundNumbers(dumpText)]);
    expect(report.scan).toMatchObject({
      status: 'complete',
      sourceStatuses: [{ issues: [{ code: 'addresses_rounded' }] }],
    });
  });

  it.each([
    ['file_empty', ''],
    ['file_empty', '\ufeff \r\n'],
    ['file_truncated', dumpText.slice(0, 70_000)],
    ['file_not_json', '<html></html>'],
    ['file_not_json', 'name,room\nLamp,Hall'],
    ['file_not_json', `${dumpText} trailing`],
    ['file_not_json', Buffer.from(`\ufeff${dumpText}`, 'utf16le')],
    ['file_foreign', '{"data": {"devices": []}}'],
    ['file_foreign', 'null'],
    ['file_no_nodes', '{"info": {}, "nodes": []}'],
    [
      'file_no_nodes',
      JSON.stringify(dump, (_key, value) =>
        /number|bigint/.test(typeof value) ? String(value) : value,
      ),
    ],
    ['file_too_deep', '['.repeat(100_000) + ']'.repeat(100_000)],
  ])('is refused as %s (%#), and stored data stays', async (code, content) => {
    const runner = await openRunner();
    const { report } = await importContents([dumpText], runner);
    expect(await importContents([content], runner)).toMatchObject({
      type: 'no_answer',
      statuses: [{ issues: [{ code, fileName: 'file-0.json' }] }],
    });
    expect(runner.state.report).toBe(report);
  });

  it('is refused past 64 MB without being read', async () => {
    const file = { name: 'large.json', byteLength: 64 * 1024 * 1024 + 1, readBytes: vi.fn() };
    expect((await readFiles([file], vi.fn(), createSignal())).rejections).toMatchObject([
      { code: 'file_too_large' },
    ]);
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('loses only a malformed node, and says so', async () => {
    const { report } = await importContents([
      JSONStringify({ info, nodes: [...nodes, { node_id: 99, attributes: 'broken' }] }),
    ]);
    expect(listIdentifiedDevices(report.devices)).toHaveLength(nodes.length);
    expect(report.scan).toMatchObject({
      status: 'partial',
      sourceStatuses: [{ issues: [{ code: 'nodes_malformed', count: 1 }] }],
    });
  });
});

describe('a file on top of a stored home', () => {
  async function importAfterDump(content: string) {
    const runner = await openRunner();
    await importContents([dumpText], runner);
    return { result: await importContents([content], runner), stored: runner.state };
  }

  it.each([
    ['the same file', dumpText],
    ['the same file saved with a byte order mark', `\ufeff${dumpText}`],
  ])('adds no observation when it is %s', async (_form, content) => {
    expect(await importAfterDump(content)).toMatchObject({
      result: { type: 'unchanged' },
      stored: { memory: { scanCount: 1 } },
    });
  });

  it('is shown as it was, without an observation, when it is an earlier file', async () => {
    const runner = await openRunner();
    await importContents([dumpText], runner);
    await importContents([JSONStringify({ ...nodes[0], available: false })], runner);
    const { report } = await importContents([dumpText], runner);
    expect(report.devices.filter((device) => device.reachable === false)).toEqual([]);
    expect(runner.state.memory.scanCount).toBe(2);
  });

  it('removes nothing when it holds one device', async () => {
    const { result } = await importAfterDump(JSONStringify({ ...nodes[0], available: false }));
    expect(listIdentifiedDevices(result.report.devices)).toHaveLength(nodes.length);
  });

  it('removes a device that a whole dump no longer lists', async () => {
    const { result } = await importAfterDump(JSONStringify({ info, nodes: nodes.slice(0, -1) }));
    expect(result.report.changeEvents).toMatchObject([{ kind: 'removed' }]);
  });

  it('is shown without entering the history when it shares no device', async () => {
    const otherText = buildDiagnosticsText(createSimulatedHome({ seed: 6, deviceCount: 15 }));
    expect(await importAfterDump(otherText)).toMatchObject({
      result: { type: 'guest' },
      stored: { memory: { scanCount: 1 } },
    });
  });
});

describe.skipIf(!SHARED_DIR)('real device dumps (needs SHARED_DIR)', () => {
  const readDumps = () => listRealDumpPaths().map((filePath) => readFileSync(filePath, 'utf8'));

  it('give 18 devices and 60 links, 31 of them weak', async () => {
    const { devices, links } = (await importContents(readDumps())).report;
    expect([
      listIdentifiedDevices(devices).length,
      links.length,
      links.filter((link) => link.weak).length,
    ]).toEqual([18, 60, 31]);
  });

  it("resolve the IKEA button's parent to the Eve shutter switch", async () => {
    expect(summarizeReport((await importContents(readDumps())).report).routes).toContain(
      'BILRESA dual button > Eve Shutter Switch 20ECI1701',
    );
  });

  it('give several networks and partition F', async () => {
    expect(summarizeReport((await importContents(readDumps())).report)).toMatchObject({
      networkCount: 8,
      subGrades: { partition: 'F' },
    });
  });

  it.each([
    ['all', 1],
    ['every second one', 2],
  ])('give the same result with %s rounded', async (_share, interval) => {
    const rounded = readDumps().map((text, index) =>
      index % interval === 0 ? roundNumbers(text) : text,
    );
    expect(summarizeReport((await importContents(rounded)).report)).toEqual(
      summarizeReport((await importContents(readDumps())).report),
    );
  });

  it('are read in the format with named fields', async () => {
    const { report } = await importContents([
      readFileSync(getSharedPath('data/old-format/eve-contact-sensor-2023.json')),
    ]);
    expect(report.links).toMatchObject([{ avgRssi: -50, lqi: 3, lqiOut: 3, frameErrorRate: 0.05 }]);
  });
});
