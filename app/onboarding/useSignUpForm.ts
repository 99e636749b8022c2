import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { getAgeBand } from '@/domain/accounts/age';
import type { AvatarId } from '@/domain/accounts/avatars';
import { generateDistinctUsernames } from '@/domain/accounts/usernames';
import { getErrorCode } from '@/domain/errors';
import { toAlphanumericKey } from '@/domain/typedInput';
import { hasRecentChildAnswer, recordChildAnswer } from '@/services/ageGate';
import { useSignUpMutation } from '@/store/accountsApi';

const SUGGESTION_COUNT = 3;

type SignUpStep = 'birthday' | 'tooOld' | 'name' | 'parentEmail';

interface SignUpValues {
  /** 1 to 12. */
  birthMonth: number | null;
  birthYear: string;
  suggestions: string[];
  username: string;
  avatarId: AvatarId;
  parentEmail: string;
}

export interface SignUpForm {
  step: SignUpStep;
  values: SignUpValues;
  error: unknown;
  isSubmitting: boolean;
  /** Set once a teenager's account exists; they see the code before they are signed in. */
  recovery: { code: string; token: string } | null;
  setValues: (changes: Partial<SignUpValues>) => void;
  shuffleNames: () => void;
  goToPreviousStep: () => void;
  submitStep: () => void;
}

function suggestNames(): Pick<SignUpValues, 'suggestions' | 'username'> {
  const suggestions = generateDistinctUsernames(SUGGESTION_COUNT);
  return { suggestions, username: suggestions[0] ?? '' };
}

export function useSignUpForm(): SignUpForm {
  const [signUp, { data, isLoading }] = useSignUpMutation();
  const [step, setStep] = useState<SignUpStep>('birthday');
  const [error, setError] = useState<unknown>(null);
  const [needsParent, setNeedsParent] = useState(false);
  const [{ requestId, ...values }, setState] = useState<SignUpValues & { requestId: string }>(() => ({
    requestId: createUuid(),
    birthMonth: null,
    birthYear: '',
    avatarId: 'koala',
    parentEmail: '',
    ...suggestNames(),
  }));
  const birthYearMonth = `${toAlphanumericKey(values.birthYear)}-${String(values.birthMonth).padStart(2, '0')}`;

  function setValues(changes: Partial<SignUpValues>): void {
    // A repeated `requestId` returns the account of the first request, so changed values need a new one.
    setState((state) => ({ ...state, ...changes, requestId: createUuid() }));
    setError(null);
  }

  function goToStep(nextStep: SignUpStep): void {
    setStep(nextStep);
    setError(null);
  }

  async function submitBirthday(): Promise<void> {
    const now = Date.now();
    const ageBand = getAgeBand(birthYearMonth, now);
    if (ageBand === 'invalid') return setError({ code: 'birthDateInvalid' });
    if (ageBand === 'tooOld') return goToStep('tooOld');

    setNeedsParent(needsParent || ageBand === 'child' || (await hasRecentChildAnswer(now)));
    goToStep('name');
    // When the device cannot store the answer, `needsParent` still holds it for this form.
    if (ageBand === 'child') await recordChildAnswer(now).catch(() => {});
  }

  async function createAccount(): Promise<void> {
    const { username, avatarId, parentEmail } = values;
    setError(null);
    const result = await signUp({
      requestId,
      birthYearMonth,
      username,
      avatarId,
      parentEmail: needsParent ? parentEmail : null,
    });
    if (getErrorCode(result.error) === 'usernameTaken') {
      setValues(suggestNames());
      setStep('name');
    }
    setError(result.error);
  }

  return {
    step,
    values,
    error,
    // After a successful sign-up the spinner stays until the session replaces this screen.
    isSubmitting: isLoading || data !== undefined,
    recovery: data?.recoveryCode ? { code: data.recoveryCode, token: data.token } : null,
    setValues,
    shuffleNames: () => setValues(suggestNames()),
    goToPreviousStep: () => goToStep(step === 'parentEmail' ? 'name' : 'birthday'),
    submitStep: () => {
      if (step === 'birthday') void submitBirthday();
      else if (step === 'name' && needsParent) goToStep('parentEmail');
      else void createAccount();
    },
  };
}
