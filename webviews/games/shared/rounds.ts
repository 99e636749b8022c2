import { createPicture } from './dom';
import type { GameContext } from './game';
import type { Point } from './math';

const ROUND_TRANSITION_SECONDS = 1.3;

/** One board of a puzzle. A step is a unit of progress, such as a pair found. */
export interface Round {
  index: number;
  count: number;
  /** Scores `stepCount` new steps. `origin` is in viewport pixels. */
  reportSteps: (stepCount: number, origin: Point) => void;
  complete: (mistakeCount: number) => void;
}

/** Plays one round for each entry of `stepCounts`, and scores them as one puzzle. */
export function playRounds(
  context: GameContext,
  stepCounts: number[],
  startRound: (round: Round) => void,
): void {
  const totalStepCount = stepCounts.reduce((sum, count) => sum + count, 0);
  let completedStepCount = 0;
  let totalMistakeCount = 0;

  function createRound(index: number): Round {
    return {
      index,
      count: stepCounts.length,
      reportSteps(stepCount, origin) {
        completedStepCount += stepCount;
        context.reportProgress(completedStepCount / totalStepCount, origin);
        context.sendFeedback('correct');
      },
      complete(mistakeCount) {
        totalMistakeCount += mistakeCount;
        if (index === stepCounts.length - 1) {
          context.reportSolved(totalStepCount / (totalStepCount + totalMistakeCount));
          return;
        }
        context.effects.showConfetti();
        context.effects.showToast(createPicture('clap'), 'Nice one!');
        context.scheduleAction(ROUND_TRANSITION_SECONDS, () => startRound(createRound(index + 1)));
      },
    };
  }

  startRound(createRound(0));
}
