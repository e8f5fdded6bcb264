import { ITEM_PREFIX } from '@/lib/assistant/context/fit-sections';
import type { AssistantReply } from '@/lib/model/assistant';
import { listUnique } from '@/lib/util/collections';

const MAX_ITEM_COUNT = 3;
const FINDINGS_SUMMARY = /^The scan shows .*(problem|warning|note)/;

/** The sections of the prompt's first block, each as its summary and then its items. */
function parseMainSections(prompt: string): string[][] {
  const [factsBlock = ''] = prompt.split('\n\n');
  const sections: string[][] = [];
  for (const line of factsBlock.split('\n').slice(1)) {
    if (line.startsWith(ITEM_PREFIX)) sections.at(-1)?.push(line);
    else if (!line.startsWith('The list is cut')) sections.push([line]);
  }
  return sections;
}

/** Only the first section keeps a list. Later findings give the one next step. */
function shortenSection([summary = '', ...items]: string[], index: number): string[] {
  if (index === 0) return [summary, ...items.slice(0, MAX_ITEM_COUNT)];
  const [firstItem] = items;
  if (firstItem && FINDINGS_SUMMARY.test(summary)) return [firstItem.replace(/^.*?: /, '')];
  return items.length > 1 && !summary.endsWith(':') ? [summary] : [summary, ...items.slice(0, 1)];
}

/** Repeats the start of the prompt's facts, and cites the devices in it. */
export function createGroundedReply(prompt: string): AssistantReply {
  const text = parseMainSections(prompt).flatMap(shortenSection).join('\n');
  return { text, citedDeviceIds: listUnique(text.match(/(?<=\[)d\d+(?=\])/g) ?? []) };
}

/** Invents a device and a figure. */
export function createUngroundedReply(prompt: string): AssistantReply {
  return {
    text: 'Aquarium Pump is your weakest device, at −123 dBm.',
    citedDeviceIds: createGroundedReply(prompt).citedDeviceIds,
  };
}
