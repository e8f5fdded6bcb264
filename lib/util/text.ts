const NON_ASCII = /[^ -~]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Lower case without accents or outer white space, for comparing and searching names. */
export function normalizeText(text: string): string {
  const lowerCase = text.trim().toLowerCase();
  return NON_ASCII.test(lowerCase)
    ? lowerCase.normalize('NFKD').replace(COMBINING_MARKS, '').replace(/[‘’]/g, "'")
    : lowerCase;
}
