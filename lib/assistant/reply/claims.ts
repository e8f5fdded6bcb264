import { listDevicesNeedingAttention } from '@/lib/analysis/scoring/attention';
import type { Device } from '@/lib/model/device';
import { indexDevices } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';

import type { Fact } from '../context/build-context';
import type { Term } from '../language/terms';

interface ClaimSubject {
  device: Device;
  needsAttention: boolean;
  /** The facts that name the device. */
  factsText: string;
}

const VERB = '(?:is|are|was|were|went|has gone|has|have|remains?|seems?|appears?|looks?)';
const ADVERBS = '(?: (?:\\w+ly|still|now|also|back|both|all|very|to be|an?))*';
const PREDICATE = new RegExp(`^(?:, which )?${VERB}${ADVERBS}( not| no longer)?${ADVERBS} (.*)`);
const ALL_CLEAR =
  /\b(?:everything|all (?:of )?(?:your |the )?(?:\d+ )?devices|every device) (?:is|are|looks?|seems?) (?:\w+ly )?(?:fine|ok|okay|good|healthy|online|working)|\b(?:nothing is wrong|no (?:problems|issues)|no devices? (?:is|are) offline)/;

const CLAIM_TESTS: [predicate: RegExp, isTrue: (subject: ClaimSubject) => boolean][] = [
  [/^(offline|unreachable|unresponsive|down|dead)\b/, ({ device }) => device.reachable === false],
  [/^(online|reachable|responding)\b/, ({ device }) => device.reachable === true],
  [/^(fine|ok|okay|healthy|working)\b/, ({ needsAttention }) => !needsAttention],
  [/^(weak|poor|faint)\b/, ({ factsText }) => /\b(weak|poor|faint)\b/.test(factsText)],
  [/^(strong|good) (signal|link)/, ({ factsText }) => /signal is (strong|good)/.test(factsText)],
  [/^low batter/, ({ device }) => device.battery?.isLow === true],
];

/** The words after a list of names that holds the name at `index`. */
function findPredicateText(terms: readonly Term[], index: number): string {
  const rest = terms.slice(index).map((term) => (term.type === 'name' ? '#' : term.text));
  return rest.join(' ').replace(/^#(?: (?:, and|,|and) #)* /, '');
}

function isFalsePredicate(predicateText: string, subject: ClaimSubject): boolean {
  const [, negation, complement = ''] = PREDICATE.exec(predicateText) ?? [];
  return CLAIM_TESTS.some(
    ([predicate, isTrue]) => predicate.test(complement) && isTrue(subject) === Boolean(negation),
  );
}

/** Whether a sentence gives a named device a state, such as offline, that the scan contradicts. */
export function hasFalseDeviceClaim(
  terms: readonly Term[],
  report: ScanReport,
  facts: readonly Fact[],
): boolean {
  return terms.some((term, index) => {
    const device =
      term.type === 'name' && indexDevices(report.devices).get(term.deviceIds[0] ?? '');
    if (!device) return false;
    return isFalsePredicate(findPredicateText(terms, index), {
      device,
      needsAttention: listDevicesNeedingAttention(report).includes(device),
      factsText: facts
        .filter((fact) => fact.deviceIds.includes(device.id))
        .map((fact) => fact.text)
        .join(' '),
    });
  });
}

/** Whether `text` says that all is well although the facts that answer the question do not. */
export function hasFalseAllClear(text: string, mainFacts: readonly Fact[]): boolean {
  const isFaultFact = (fact: Fact): boolean =>
    /\b(Problem|Warning):/.test(fact.text) ||
    (fact.deviceIds.length > 0 && /\b(offline|weak)\b/.test(fact.text));
  return ALL_CLEAR.test(text) && mainFacts.some(isFaultFact);
}
