import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BirthdayStep } from './BirthdayStep';
import { NameStep } from './NameStep';
import { ParentEmailStep } from './ParentEmailStep';
import { RecoveryCodeStep } from './RecoveryCodeStep';
import { TooOldStep } from './TooOldStep';
import { useSignUpForm } from './useSignUpForm';

export function SignUpScreen(): ReactNode {
  const form = useSignUpForm();
  // The back button and gesture go to the previous step, until the account exists.
  usePreventRemove(form.step !== 'birthday', () => !form.recovery && form.goToPreviousStep());

  if (form.recovery) return <RecoveryCodeStep username={form.values.username} {...form.recovery} />;
  switch (form.step) {
    case 'birthday':
      return <BirthdayStep form={form} />;
    case 'tooOld':
      return <TooOldStep />;
    case 'name':
      return <NameStep form={form} />;
    case 'parentEmail':
      return <ParentEmailStep form={form} />;
  }
}
