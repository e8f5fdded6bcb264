/**
 * A member whose value has 16 or more digits or an exponent. `\b"` can only close a string, so
 * text inside a string never matches.
 */
const LARGE_NUMBER_MEMBER = /\b"\s*:\s*(\d{16,20}|\d\.\d+[eE]\+?1[6-9])(?:\.0+)?(?=\s*(?:[,}]|$))/g;

/** Whether an integer beyond 2^53 is spelled as a tool that holds it in a double would write it. */
function isDoubleSpelling(digits: string, value: number): boolean {
  const seventeenDigits = value
    .toExponential(16)
    .replace(/\.|e.*/g, '')
    .padEnd(digits.length, '0');
  return digits === String(value) || digits === seventeenDigits || BigInt(digits) === BigInt(value);
}

/** Turns members beyond 2^53 into decimal strings, which `JSON.parse` cannot round. */
export class LargeIntegerQuoter {
  private hasLargeInteger = false;
  private hasExactInteger = false;

  /** Every large integer so far had already been rounded when the text was written. */
  get isRounded(): boolean {
    return this.hasLargeInteger && !this.hasExactInteger;
  }

  quoteChunk(chunk: string): string {
    return chunk.replace(LARGE_NUMBER_MEMBER, (member, numberText: string) => {
      const value = Number(numberText);
      if (value <= Number.MAX_SAFE_INTEGER) return member;
      this.hasLargeInteger = true;
      if (numberText.includes('.')) return member;
      this.hasExactInteger ||= !isDoubleSpelling(numberText, value);
      return `":"${numberText}"`;
    });
  }
}
