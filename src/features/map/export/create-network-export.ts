import { format } from 'date-fns/format';

import { anonymizeReport } from '@/lib/export/anonymize';
import { buildFabricsOutline } from '@/lib/map/outline/fabrics-outline';
import { writeOutlineReport } from '@/lib/map/outline/outline-report';
import { buildTreeOutline } from '@/lib/map/outline/tree-outline';
import { buildScene } from '@/lib/map/scene';
import type { CryptoAccess, OutgoingFile } from '@/lib/model/services';
import { describeExportedScan, NETWORK_EXPORT_TITLES } from '@/lib/wording/map';

import type { MapDrawing } from '../use-map-drawing';
import { renderMapImage } from './render-map-image';

export type NetworkExportKind = keyof typeof NETWORK_EXPORT_TITLES;

interface NetworkExportOptions extends Pick<CryptoAccess, 'getRandomBytes'> {
  kind: NetworkExportKind;
  anonymize: boolean;
}

export function createNetworkExport(
  drawing: MapDrawing,
  { kind, anonymize, getRandomBytes }: NetworkExportOptions,
): OutgoingFile {
  const report = anonymize ? anonymizeReport(drawing.report, getRandomBytes) : drawing.report;
  const title = NETWORK_EXPORT_TITLES[kind];
  const subtitle = describeExportedScan(report, anonymize);
  const baseName = `hopsight-${kind}-${format(report.scan.finishedAt, 'yyyy-MM-dd')}`;
  if (kind === 'map') {
    // An anonymized report keeps the order of devices and networks, so the layout on screen fits it.
    const scene = buildScene(report, drawing.layout);
    const content = renderMapImage({ scene, fonts: drawing.fonts, title, subtitle });
    return { name: `${baseName}.png`, mimeType: 'image/png', content };
  }
  const entries = kind === 'tree' ? buildTreeOutline(report) : buildFabricsOutline(report);
  return {
    name: `${baseName}.md`,
    mimeType: 'text/markdown',
    content: writeOutlineReport(title, subtitle, entries),
  };
}
