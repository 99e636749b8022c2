const NON_MANDATORY_OPENERS = ['[', '{', 'not(', 'notAfter('];
const CLOSERS = [')', ']', '}', '/)'];

/** Estimates how often any of `keywords` occurs; short words are the frequent ones. */
function estimateFrequency(keywords: string[] | undefined): number {
  return keywords?.reduce((sum, keyword) => sum + keyword.length ** -3, 0) ?? Infinity;
}

function readElementKeywords(token: string, tokens: Iterator<string>): string[] | undefined {
  if (token === '(') return readKeywords(tokens);
  if (NON_MANDATORY_OPENERS.includes(token)) readKeywords(tokens);
  return /^[a-z\d]+$/.test(token) ? [token] : undefined;
}

/**
 * Consumes `tokens` to the end of the current group, and returns words of which every match of that
 * group contains at least one. Returns `undefined` if the group can match without a literal word.
 */
export function readKeywords(tokens: Iterator<string>): string[] | undefined {
  const alternatives: (string[] | undefined)[] = [];
  let rarestKeywords: string[] | undefined;
  for (let next = tokens.next(); !next.done && !CLOSERS.includes(next.value); next = tokens.next()) {
    if (next.value === '|') {
      alternatives.push(rarestKeywords);
      rarestKeywords = undefined;
    } else {
      const keywords = readElementKeywords(next.value, tokens);
      if (estimateFrequency(keywords) < estimateFrequency(rarestKeywords)) rarestKeywords = keywords;
    }
  }
  alternatives.push(rarestKeywords);
  return alternatives.every((keywords) => keywords !== undefined) ? alternatives.flat() : undefined;
}
