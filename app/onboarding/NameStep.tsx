import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { AvatarPicker } from '@/components/AvatarPicker';
import { ErrorNote } from '@/components/errors';
import { AppText } from '@/components/ui/AppText';
import { StackHeader } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { RaisedTile } from '@/components/ui/RaisedTile';
import { TextButton } from '@/components/ui/TextButton';
import { SIZES, SPACING } from '@/constants/theme';

import { FormPage } from './FormPage';
import { SubmitButton } from './SubmitButton';
import type { SignUpForm } from './useSignUpForm';

export function NameStep({ form }: { form: SignUpForm }): ReactNode {
  const { suggestions, username, avatarId } = form.values;
  return (
    <FormPage
      header={<StackHeader title="Step 2 of 3" background="primary" onBack={form.goToPreviousStep} />}
      illustration={<Avatar avatarId={avatarId} size={104} />}
      title="Pick your new name"
      subtitle="Your real name stays private."
      footer={
        <>
          <ErrorNote error={form.error} />
          <SubmitButton label="That’s me!" isLoading={form.isSubmitting} onPress={form.submitStep} />
        </>
      }
    >
      <View role="radiogroup" aria-label="Name" style={styles.names}>
        {suggestions.map((suggestion) => (
          <RaisedTile
            key={suggestion}
            label={suggestion}
            role="radio"
            aria-checked={suggestion === username}
            tone={suggestion === username ? 'selected' : 'neutral'}
            onPress={() => form.setValues({ username: suggestion })}
            contentStyle={styles.name}
          >
            <AppText variant="bodyStrong" style={styles.nameText}>
              {suggestion}
            </AppText>
            {suggestion === username && <Icon name="checkmark-circle" color="primaryText" />}
          </RaisedTile>
        ))}
      </View>
      <TextButton label="Show me more" icon="shuffle" onPress={form.shuffleNames} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.avatars}
        contentContainerStyle={styles.avatarContent}
      >
        <AvatarPicker isSingleRow selectedId={avatarId} onSelect={(id) => form.setValues({ avatarId: id })} />
      </ScrollView>
    </FormPage>
  );
}

const styles = StyleSheet.create({
  names: { gap: SPACING.sm },
  name: {
    minHeight: SIZES.control - SIZES.edge,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  nameText: { flexShrink: 1 },
  avatars: { marginHorizontal: -SPACING.gutter },
  avatarContent: { paddingHorizontal: SPACING.gutter },
});
