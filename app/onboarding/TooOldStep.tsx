import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { Mascot } from '@/components/ui/Mascot';

import { FormPage } from './FormPage';

export function TooOldStep(): ReactNode {
  const navigation = useNavigation();
  return (
    <FormPage
      header={<StackHeader background="primary" />}
      illustration={<Mascot pose="wave" size={180} />}
      title="Doodlecove is made for kids"
      subtitle="We can’t make an account for you, but thanks for stopping by! If your child is joining, let them sign up, and we’ll e-mail you."
      footer={
        <Button
          label="Sign in as a parent"
          tone="neutral"
          onPress={() => navigation.navigate('SignIn', { kind: 'parent' })}
        />
      }
    />
  );
}
