import type { WhatIfResult } from '@/lib/analysis/compare/what-if';
import type { ScanReport } from '@/lib/model/scan';

export interface WhatIfProps {
  report: ScanReport;
  result: WhatIfResult;
}
