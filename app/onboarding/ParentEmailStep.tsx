import type { ReactNode } from 'react';

import { EmailField, isEmailError } from '@/components/EmailField';
import { ErrorNote } from '@/components/errors';
import { Banner } from '@/components/ui/Banner';
import { StackHeader } from '@/components/ui/Header';
import { PictureCircle } from '@/components/ui/PictureCircle';

import { FormPage } from './FormPage';
import { SubmitButton } from './SubmitButton';
import type { SignUpForm } from './useSignUpForm';

export function ParentEmailStep({ form }: { form: SignUpForm }): ReactNode {
  return (
    <FormPage
      header={<StackHeader title="Step 3 of 3" background="primary" onBack={form.goToPreviousStep} />}
      illustration={<PictureCircle pictureId="mailbox" tint="blue" size={96} />}
      title="Ask your grown-up"
      subtitle="We’ll e-mail your parent or guardian to ask if you can join."
      footer={
        <SubmitButton label="Ask my grown-up" isLoading={form.isSubmitting} onPress={form.submitStep} />
      }
    >
      <EmailField
        label="Your grown-up’s e-mail"
        value={form.values.parentEmail}
        error={form.error}
        onChangeText={(parentEmail) => form.setValues({ parentEmail })}
        onSubmit={form.submitStep}
      />
      {!isEmailError(form.error) && <ErrorNote error={form.error} />}
      <Banner
        icon="lock-closed"
        tint="green"
        title="It stays private."
        message="We never show it to anyone."
      />
    </FormPage>
  );
}
