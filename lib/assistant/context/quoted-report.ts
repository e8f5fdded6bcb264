import type { ScanReport } from '@/lib/model/scan';
import { memoizeByReference } from '@/lib/util/collections';
import { normalizeText } from '@/lib/util/text';

const MAX_QUOTED_LENGTH = 60;
/** Characters with which a name could close its quotes, forge a tag or start a line. */
const STRUCTURAL_CHARACTERS = /[\s“”"[\]\u0000-\u001f\u0085]+/g;
const QUOTED_TEXT = /“([^”]*)”(?: \[(d\d+)\])?/g;

/** A report in which all text from the home is quoted, so that no sentence can hold it unquoted. */
export interface QuotedReport {
  /** A device's name reads `“Hall Lamp” [d12]`, with a tag that the model cites. */
  report: ScanReport;
  devicesByTag: Map<string, { id: string; name: string }>;
  roomsByDeviceId: Map<string, string | null>;
}

export function quoteText(text: string, maxLength = MAX_QUOTED_LENGTH): string {
  const line = text.replace(STRUCTURAL_CHARACTERS, ' ').trim();
  // A cut must not leave half of a surrogate pair.
  const cutLine = line.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
  return `“${cutLine}${cutLine.length < line.length ? '…' : ''}”`;
}

export const quoteReport = memoizeByReference((source: ScanReport): QuotedReport => {
  const devicesByTag: QuotedReport['devicesByTag'] = new Map();
  const roomsByDeviceId: QuotedReport['roomsByDeviceId'] = new Map();
  const tagName = (id: string, name: string): string => {
    const tag = `d${devicesByTag.size + 1}`;
    devicesByTag.set(tag, { id, name });
    return `${quoteText(name)} [${tag}]`;
  };

  const devices = source.devices.map((device) => {
    const { id, displayName, room, vendorName, modelName, firmwareVersion } = device;
    const quotedRoom = room && quoteText(room);
    roomsByDeviceId.set(id, quotedRoom);
    return {
      ...device,
      displayName: tagName(id, displayName),
      // Wording adds a room that the name lacks, which it cannot tell once both are quoted.
      room: normalizeText(displayName).includes(normalizeText(room ?? '')) ? null : quotedRoom,
      vendorName: vendorName && quoteText(vendorName),
      modelName: modelName && quoteText(modelName),
      firmwareVersion: firmwareVersion && quoteText(firmwareVersion),
    };
  });
  const sourceStatuses = source.scan.sourceStatuses.map((status) => ({
    ...status,
    issues: status.issues.map((issue) => ({ ...issue, fileName: undefined })),
  }));
  const report = {
    ...source,
    scan: { ...source.scan, sourceStatuses },
    devices,
    networks: source.networks.map((network) => ({
      ...network,
      name: network.name && quoteText(network.name),
    })),
    formerDeviceNames: Object.fromEntries(
      Object.entries(source.formerDeviceNames).map(([id, name]) => [id, tagName(id, name)]),
    ),
  };
  return { report, devicesByTag, roomsByDeviceId };
});

/** A sentence about the quoted report as the user reads it, and the devices that it names. */
export function unquoteSentence(
  { devicesByTag }: QuotedReport,
  sentence: string,
): { text: string; deviceIds: string[] } {
  const deviceIds: string[] = [];
  const text = sentence.replace(QUOTED_TEXT, (_match, content: string, tag?: string) => {
    const device = devicesByTag.get(tag ?? '');
    if (device) deviceIds.push(device.id);
    return device?.name ?? content;
  });
  return { text, deviceIds };
}
