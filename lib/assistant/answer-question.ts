import type {
  AssistantEngine,
  AssistantReply,
  AssistantRequest,
  FallbackReason,
  MessageContent,
} from '@/lib/model/assistant';
import type { ScanReport } from '@/lib/model/scan';
import { SECOND_MS } from '@/lib/model/time';
import { assertNotAborted, raceWithAbort, raceWithTimeout } from '@/lib/util/cancellation';
import { listUnique } from '@/lib/util/collections';
import { describeUnmatchedPhrases, NO_SCAN_TEXT, REFUSAL_TEXT } from '@/lib/wording/assistant';

import { type AssistantContext, buildContext, listSubjectDeviceIds } from './context/build-context';
import { interpretQuestion, type PreviousTurn, type Query } from './question/interpret-question';
import { checkReply } from './reply/check-reply';

export const REPLY_TIMEOUT_MS = 30 * SECOND_MS;

export interface QuestionInput {
  report: ScanReport | null;
  question: string;
  previous: PreviousTurn | null;
}

export interface Answer {
  content: MessageContent;
  /** Null when there is nothing to follow up. */
  turn: PreviousTurn | null;
}

class ReplyTimeoutError extends Error {
  constructor() {
    super(`The engine gave no reply within timeoutMs=${REPLY_TIMEOUT_MS}`);
  }
}

export function createTextContent(text: string): MessageContent {
  return { text, usesHomeData: false, citedDeviceIds: [] };
}

function createFactsContent({ plainFacts }: AssistantContext): MessageContent {
  return {
    text: plainFacts.map((fact) => fact.text).join('\n'),
    usesHomeData: true,
    citedDeviceIds: listUnique(plainFacts.flatMap((fact) => fact.deviceIds)),
  };
}

/** The model is not asked about a device that does not exist, since it tends to hallucinate one. */
function createUnmatchedContent(context: AssistantContext, query: Query): MessageContent {
  const content = createFactsContent(context);
  const notice = describeUnmatchedPhrases(query.unmatchedPhrases, query.deviceIds.length > 0);
  return { ...content, text: `${notice}\n${content.text}` };
}

/** Settles on time and on abort even if the engine ignores its signal. */
async function requestReply(
  engine: AssistantEngine,
  request: AssistantRequest,
  signal: AbortSignal,
): Promise<AssistantReply> {
  const engineController = new AbortController();
  try {
    const reply = raceWithAbort(engine.generateReply(request, engineController.signal), signal);
    return await raceWithTimeout(reply, REPLY_TIMEOUT_MS, () => new ReplyTimeoutError());
  } catch (error) {
    engineController.abort();
    throw error;
  }
}

async function generateContent(
  engine: AssistantEngine,
  report: ScanReport,
  context: AssistantContext,
  signal: AbortSignal,
): Promise<MessageContent> {
  const facts = createFactsContent(context);
  let fallbackReason: FallbackReason = 'rejected';
  try {
    const reply = await requestReply(engine, context.request, signal);
    // The model is told to refuse an off-topic question that the scope decision let through.
    if (reply.text.trim().startsWith(REFUSAL_TEXT)) return createTextContent(REFUSAL_TEXT);
    const check = checkReply(report, context, reply);
    if (check.fault === null) {
      return {
        text: check.text,
        usesHomeData: true,
        citedDeviceIds: check.deviceIds,
        factsText: facts.text,
        hasTruncatedList: context.hasTruncatedList,
      };
    }
  } catch (error) {
    assertNotAborted(signal);
    fallbackReason = error instanceof ReplyTimeoutError ? 'timeout' : 'failed';
  }
  return { ...facts, fallbackReason };
}

/** Rejects with `CancelledError` on abort. Any fault of the engine gives the plain facts. */
export async function answerQuestion(
  engine: AssistantEngine,
  { report, question, previous }: QuestionInput,
  signal: AbortSignal,
): Promise<Answer> {
  if (!report) return { content: createTextContent(NO_SCAN_TEXT), turn: null };
  const query = interpretQuestion(report, question, previous);
  if (!query) return { content: createTextContent(REFUSAL_TEXT), turn: null };

  const context = buildContext(report, question, query);
  const content =
    query.unmatchedPhrases.length > 0
      ? createUnmatchedContent(context, query)
      : await generateContent(engine, report, context, signal);
  const subjectDeviceIds = listSubjectDeviceIds(context.plainFacts);
  return { content, turn: { question, query, subjectDeviceIds } };
}
