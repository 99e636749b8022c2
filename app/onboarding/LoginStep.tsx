import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { EmailField, isEmailError } from '@/components/EmailField';
import { ErrorNote } from '@/components/errors';
import { StackHeader } from '@/components/ui/Header';
import { Mascot } from '@/components/ui/Mascot';
import { PictureCircle } from '@/components/ui/PictureCircle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import type { Login } from '@/domain/accounts/commands';
import { useAppSelector } from '@/store';
import { useRequestSignInCodeMutation } from '@/store/accountsApi';

import { FormPage } from './FormPage';
import { SubmitButton } from './SubmitButton';

const ADULT_KINDS = [
  { value: 'parent', label: 'Parent' },
  { value: 'staff', label: 'Creator or staff' },
] as const;

interface LoginStepProps {
  login: Login;
  onChange: (login: Login) => void;
  onContinue: (codeSource: 'email' | 'own') => void;
}

export function LoginStep({ login, onChange, onContinue }: LoginStepProps): ReactNode {
  const navigation = useNavigation();
  const [requestCode, { isLoading, error }] = useRequestSignInCodeMutation();
  const [isNameMissing, setIsNameMissing] = useState(false);
  // Staff use the member's sign-in, so they cannot sign in beside a child.
  const isMemberSignedIn = useAppSelector(({ session }) => session.account !== null);
  const header = <StackHeader title="Sign in" background="primary" />;

  function validateName(): boolean {
    const isMissing = login.kind === 'child' && login.username.trim() === '';
    setIsNameMissing(isMissing);
    return !isMissing;
  }

  async function sendCode(): Promise<void> {
    if (validateName() && !(await requestCode({ login })).error) onContinue('email');
  }

  if (login.kind === 'child') {
    return (
      <FormPage
        header={header}
        illustration={<Mascot pose="wave" size={130} />}
        title="Welcome back!"
        subtitle="We’ll e-mail a code to your grown-up."
        footer={
          <SubmitButton
            label="Send my grown-up a code"
            isLoading={isLoading}
            onPress={() => void sendCode()}
          />
        }
      >
        <TextField
          label="Your Doodlecove name"
          icon="happy-outline"
          placeholder="Like HappyOtter12"
          autoCapitalize="none"
          autoCorrect={false}
          value={login.username}
          error={isNameMissing ? 'Type your name first.' : null}
          onChangeText={(username) => onChange({ ...login, username })}
          onSubmitEditing={() => void sendCode()}
        />
        <ErrorNote error={error} />
        <TextButton
          label="I already have a code"
          icon="key"
          onPress={() => validateName() && onContinue('own')}
        />
      </FormPage>
    );
  }

  return (
    <FormPage
      header={header}
      illustration={<PictureCircle pictureId="envelope" tint="violet" size={96} />}
      title="For grown-ups"
      subtitle="There’s no password. We’ll e-mail you a code."
      footer={<SubmitButton label="E-mail me a code" isLoading={isLoading} onPress={() => void sendCode()} />}
    >
      {!isMemberSignedIn && (
        <SegmentedControl
          segments={ADULT_KINDS}
          selectedValue={login.kind}
          onSelect={(kind) => onChange({ ...login, kind })}
        />
      )}
      <EmailField
        label="Your e-mail"
        value={login.email}
        error={error}
        onChangeText={(email) => onChange({ ...login, email })}
        onSubmit={() => void sendCode()}
      />
      {!isEmailError(error) && <ErrorNote error={error} />}
      <TextButton
        label="Privacy and rules"
        icon="shield-checkmark"
        onPress={() => navigation.navigate('Legal', { page: 'parentNotice' })}
      />
    </FormPage>
  );
}
