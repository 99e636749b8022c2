import type { CommandResponse } from '@/domain/commands';

/** Returns the line under the score: whom the user passed, or else what to aim for next. */
export function describeResult(
  { passedUserIds, leaderboard }: CommandResponse<'submitScore'>,
  userId: string,
): string {
  const [firstPassed, ...otherPassed] = leaderboard.filter((row) => passedUserIds.includes(row.userId));
  if (firstPassed) {
    const otherCount = otherPassed.length;
    const others = otherCount === 0 ? '' : ` and ${otherCount} more`;
    return `You passed ${firstPassed.username}${others}`;
  }

  if (leaderboard.length <= 1) return 'Friends who play will show up here';
  const rowAbove = leaderboard[leaderboard.findIndex((row) => row.userId === userId) - 1];
  return rowAbove ? `Beat ${rowAbove.value} to pass ${rowAbove.username}` : 'You’re number 1!';
}
