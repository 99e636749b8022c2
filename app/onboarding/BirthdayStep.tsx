import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorNote } from '@/components/errors';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { PictureCircle } from '@/components/ui/PictureCircle';
import { RaisedTile } from '@/components/ui/RaisedTile';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/theme';

import { FormPage } from './FormPage';
import type { SignUpForm } from './useSignUpForm';

const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(' ');

/** Neutral by design: no preset date, and no hint of the age threshold. */
export function BirthdayStep({ form }: { form: SignUpForm }): ReactNode {
  const { birthMonth, birthYear } = form.values;
  return (
    <FormPage
      header={<StackHeader title="Step 1 of 3" background="primary" />}
      illustration={<PictureCircle pictureId="birthdayCake" tint="pink" size={96} />}
      title="When were you born?"
      subtitle="Other kids never see this."
      footer={
        <>
          <ErrorNote error={form.error} />
          <Button label="Next" tone="neutral" onPress={form.submitStep} />
        </>
      }
    >
      <AppText variant="secondaryStrong">Month</AppText>
      <View role="radiogroup" aria-label="Month" style={styles.months}>
        {MONTH_NAMES.map((name, index) => (
          <RaisedTile
            key={name}
            label={name}
            role="radio"
            aria-checked={birthMonth === index + 1}
            tone={birthMonth === index + 1 ? 'selected' : 'neutral'}
            onPress={() => form.setValues({ birthMonth: index + 1 })}
            style={styles.month}
          >
            <AppText variant="secondaryStrong">{name.slice(0, 3)}</AppText>
          </RaisedTile>
        ))}
      </View>
      <TextField
        label="Year"
        placeholder="4 numbers"
        inputMode="numeric"
        value={birthYear}
        onChangeText={(text) => form.setValues({ birthYear: text })}
        onSubmitEditing={form.submitStep}
      />
    </FormPage>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: -SPACING.xs },
  month: { flexBasis: '21%', flexGrow: 1, minHeight: 48 },
});
