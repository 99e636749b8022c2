/** Returns the key with the most `votes`. A tie goes to the key listed first in `resultKeys`. */
export function findWinningKey(resultKeys: string[], votes: string[]): string | undefined {
  const voteCounts = resultKeys.map((key) => votes.filter((vote) => vote === key).length);
  return resultKeys[voteCounts.indexOf(Math.max(...voteCounts))];
}

/**
 * Returns whether some set of answers makes `targetKey` win. `keysByQuestion` holds the result key of
 * each option of each question. Having an option is not enough: a result can always be outvoted.
 */
export function isResultReachable(
  targetKey: string,
  resultKeys: string[],
  keysByQuestion: string[][],
): boolean {
  function canKeepLead(votes: string[], [optionKeys, ...laterQuestions]: string[][]): boolean {
    if (findWinningKey(resultKeys, votes) !== targetKey) return false;
    if (!optionKeys) return true;
    return optionKeys.some((key) => canKeepLead([...votes, key], laterQuestions));
  }

  // The best case votes for `targetKey` wherever it is offered, so only the other questions are searched.
  const targetVotes = keysByQuestion.filter((keys) => keys.includes(targetKey)).map(() => targetKey);
  const otherQuestions = keysByQuestion.filter((keys) => !keys.includes(targetKey));
  return targetVotes.length > 0 && canKeepLead(targetVotes, otherQuestions);
}
