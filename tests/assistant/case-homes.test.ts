import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { createGroundedReply } from '@/dev/stand-ins/canned-replies';
import { answerQuestion } from '@/lib/assistant/answer-question';

import { createSignal, importContents } from '../support/runner';
import {
  getSharedPath,
  listCaseNames,
  listRealDumpPaths,
  SHARED_DIR,
} from '../support/shared-data';

const ENGINE = { generateReply: async ({ prompt }) => createGroundedReply(prompt) };

/** The names of the devices about which a question gets no model reply that cites them. */
async function listUnansweredNames(paths) {
  const { report } = await importContents(paths.map((path) => readFileSync(path)));
  const names = [];
  for (const { id, displayName } of report.devices) {
    const input = { report, question: `Why is ${displayName} slow?`, previous: null };
    const { content } = await answerQuestion(ENGINE, input, createSignal());
    if (!content.factsText || !content.citedDeviceIds.includes(id)) names.push(displayName);
  }
  return names;
}

describe.skipIf(!SHARED_DIR)('with SHARED_DIR, every device can be asked about by name', () => {
  it('in the real device dumps', async () => {
    expect(await listUnansweredNames(listRealDumpPaths())).toEqual([]);
  });

  it.each(listCaseNames())('in the case %s', async (caseName) => {
    const path = getSharedPath('cases', caseName, 'scan-1.diagnostics.json');
    expect(await listUnansweredNames([path])).toEqual([]);
  });
});
