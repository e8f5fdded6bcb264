import { parseChunked, type ParseChunkedState } from '@discoveryjs/json-ext';

import { SourceError, type SourceIssueCode } from '@/lib/model/source-issue';
import { CancelledError } from '@/lib/util/cancellation';
import type { Checkpoint } from '@/lib/util/checkpoint';

import { LargeIntegerQuoter } from './large-integer-quoter';
import { MAX_INPUT_BYTES, MAX_NESTING_DEPTH } from './limits';
import { splitJsonText } from './split-json-text';

const CONTAINERS_PER_BATCH = 64;

export interface ParsedJson {
  /** A member beyond 2^53 is a decimal string. */
  value: unknown;
  /** Every integer beyond 2^53 was already rounded to a double when the text was written. */
  rounded: boolean;
}

function isContainer(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

async function assertNestingLimit(root: unknown, checkpoint: Checkpoint): Promise<void> {
  let level = [root].filter(isContainer);
  for (let depth = 1; level.length > 0; depth++) {
    if (depth > MAX_NESTING_DEPTH) throw new SourceError({ code: 'file_too_deep' });
    const nextLevel: object[] = [];
    const collectContainer = (member: unknown): unknown =>
      typeof member === 'object' && member && nextLevel.push(member);
    for (let index = 0; index < level.length; index += CONTAINERS_PER_BATCH) {
      level
        .slice(index, index + CONTAINERS_PER_BATCH)
        .forEach((container) => Object.values(container).forEach(collectContainer));
      await checkpoint();
    }
    level = nextLevel;
  }
}

/** Parses UTF-8 JSON losslessly, in time slices. Rejects with a `SourceError` naming the cause. */
export async function parseJsonBytes(
  bytes: Uint8Array,
  checkpoint: Checkpoint,
): Promise<ParsedJson> {
  if (bytes.length > MAX_INPUT_BYTES) throw new SourceError({ code: 'file_too_large' });
  const quoter = new LargeIntegerQuoter();
  let parserState: ParseChunkedState | undefined;
  let isBlank = true;
  let isFullyRead = false;

  async function* readChunks(): AsyncGenerator<string> {
    for (const chunk of splitJsonText(bytes)) {
      isBlank &&= chunk.trim() === '';
      yield quoter.quoteChunk(chunk);
      await checkpoint();
    }
    isFullyRead = true;
  }
  const isRootOpen = (): boolean =>
    parserState?.rootValuesCount === 0 && parserState.currentRootValue !== undefined;
  const classifyFailure = (error: unknown): SourceIssueCode => {
    // Hermes parses recursively, so extreme nesting overflows its stack.
    if (error instanceof RangeError) return 'file_too_deep';
    if (isFullyRead && isBlank) return 'file_empty';
    return isFullyRead && isRootOpen() ? 'file_truncated' : 'file_not_json';
  };

  const value: unknown = await parseChunked(readChunks, {
    onChunk: (_length, _chunk, _pendingText, state) => (parserState = state),
  }).catch((error: unknown) => {
    throw error instanceof CancelledError
      ? error
      : new SourceError({ code: classifyFailure(error) });
  });
  // The library accepts text that stops right after a bracket.
  if (parserState?.rootValuesCount === 0) throw new SourceError({ code: 'file_truncated' });
  await assertNestingLimit(value, checkpoint);
  return { value, rounded: quoter.isRounded };
}
