import { useState } from 'react';

import { type ChallengePrompt, challengePromptSchema } from '@/domain/challenges/prompts';
import { BLOCK_MESSAGES } from '@/domain/screening/messages';
import { screenText } from '@/domain/screening/screenText';

export interface PromptForm {
  values: ChallengePrompt;
  error: string | null;
  isChanged: boolean;
  updateValues: (changes: Partial<ChallengePrompt>) => void;
  /** Returns the values to send, or sets `error` and returns null. */
  validateValues: () => ChallengePrompt | null;
}

function getScreeningError(prompt: string): string | null {
  const screening = screenText(prompt);
  if (screening.verdict !== 'block') return null;
  const { title, hint } = BLOCK_MESSAGES[screening.category];
  return `${title}. ${hint}`;
}

export function usePromptForm(initialValues: ChallengePrompt): PromptForm {
  const [values, setValues] = useState(initialValues);
  const [error, setError] = useState<string | null>(null);

  return {
    values,
    error,
    isChanged: values.prompt !== initialValues.prompt,
    updateValues: (changes) => {
      setValues({ ...values, ...changes });
      setError(null);
    },
    validateValues: () => {
      const result = challengePromptSchema.safeParse(values);
      const message = result.error?.issues[0]?.message ?? getScreeningError(values.prompt);
      setError(message);
      return result.success && message === null ? result.data : null;
    },
  };
}
