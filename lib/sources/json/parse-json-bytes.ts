import { Tokenizer, TokenParser, TokenType } from '@streamparser/json';

import { SourceError } from '@/lib/model/source-issue';
import type { Checkpoint } from '@/lib/util/checkpoint';

import { MAX_INPUT_BYTES, MAX_NESTING_DEPTH } from './limits';

const CHUNK_BYTE_LENGTH = 16 * 1024;

/** Whether an integer beyond 2^53 is spelled as a tool that holds it in a double would write it. */
function isDoubleSpelling(text: string, value: number): boolean {
  const seventeenDigits = value
    .toExponential(16)
    .replace(/\.|e.*/g, '')
    .padEnd(text.length, '0');
  return text === String(value) || text === seventeenDigits || BigInt(text) === BigInt(value);
}

/** Keeps integers beyond 2^53 as bigint, and notes whether any of them still has all its digits. */
class LosslessTokenizer extends Tokenizer {
  hasLargeInteger = false;
  hasExactLargeInteger = false;

  protected override parseNumber(text: string): number {
    const value = Number(text);
    if (value <= Number.MAX_SAFE_INTEGER) return value;
    this.hasLargeInteger = true;
    if (!/^\d{1,20}$/.test(text)) return value;
    this.hasExactLargeInteger ||= !isDoubleSpelling(text, value);
    // The library documents this override for big numbers, but types its result as a number.
    return BigInt(text) as unknown as number;
  }
}

export interface ParsedJson {
  value: unknown;
  /** Every integer beyond 2^53 was already rounded to a double when the text was written. */
  rounded: boolean;
}

/** Parses UTF-8 JSON losslessly, in time slices. Rejects with a `SourceError` naming the cause. */
export async function parseJsonBytes(
  bytes: Uint8Array,
  checkpoint: Checkpoint,
): Promise<ParsedJson> {
  if (bytes.length > MAX_INPUT_BYTES) throw new SourceError({ code: 'file_too_large' });
  const tokenizer = new LosslessTokenizer();
  const parser = new TokenParser();
  let depth = 0;
  let value: unknown;
  tokenizer.onToken = (parsedToken) => {
    const { token } = parsedToken;
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) {
      if (++depth > MAX_NESTING_DEPTH) throw new SourceError({ code: 'file_too_deep' });
    } else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) {
      depth--;
    }
    parser.write(parsedToken);
  };
  parser.onValue = (element) => {
    if (depth === 0) value = element.value;
  };

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_LENGTH) {
    try {
      tokenizer.write(bytes.subarray(offset, offset + CHUNK_BYTE_LENGTH));
    } catch (error) {
      throw error instanceof SourceError ? error : new SourceError({ code: 'file_not_json' });
    }
    await checkpoint();
  }
  if (depth > 0) throw new SourceError({ code: 'file_truncated' });
  try {
    tokenizer.end();
  } catch {
    throw new SourceError({ code: 'file_not_json' });
  }
  if (value === undefined) throw new SourceError({ code: 'file_empty' });
  return { value, rounded: tokenizer.hasLargeInteger && !tokenizer.hasExactLargeInteger };
}
