import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { ScreenProps } from '@/constants/routes';
import type { Login } from '@/domain/accounts/commands';

import { CodeStep } from './CodeStep';
import { LoginStep } from './LoginStep';

export function SignInScreen({ route }: ScreenProps<'SignIn'>): ReactNode {
  const [login, setLogin] = useState<Login>(
    route.params.kind === 'child' ? { kind: 'child', username: '' } : { kind: route.params.kind, email: '' },
  );
  const [codeSource, setCodeSource] = useState<'email' | 'own' | null>(null);
  usePreventRemove(codeSource !== null, () => setCodeSource(null));

  return codeSource === null ? (
    <LoginStep login={login} onChange={setLogin} onContinue={setCodeSource} />
  ) : (
    <CodeStep login={login} isEmailed={codeSource === 'email'} />
  );
}
