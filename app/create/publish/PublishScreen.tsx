import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MentionSuggestions } from '@/components/MentionSuggestions';
import { OfflineBanner } from '@/components/OfflineBanner';
import { TextPostCard } from '@/components/posts/TextPostCard';
import { Button } from '@/components/ui/Button';
import { StackHeader } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import type { ScreenProps } from '@/constants/routes';
import { RADIUS } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import type { Draft } from '@/domain/drafts/schema';
import { canShareDraft } from '@/domain/drafts/sharing';
import { POST_LIMITS, type TextStyle } from '@/domain/posts/schema';
import { buildDraft } from '@/services/drafts';

import { DraftLoader } from '../DraftLoader';
import { useDiscardIfBlank } from '../useDiscardIfBlank';

import { FramedPreview } from './FramedPreview';
import { PrivateDraftNotice } from './PrivateDraftNotice';
import { TagFields } from './TagFields';
import { TargetPicker } from './TargetPicker';
import { TextStylePicker } from './TextStylePicker';
import { usePublishForm } from './usePublishForm';

const INITIAL_TEXT_STYLE: TextStyle = { gradient: 'blue', pictureId: 'speechBubble' };

function PublishForm({ draft }: { draft: Draft }): ReactNode {
  const account = useAccount();
  const { fields, changeFields, ...form } = usePublishForm(draft);
  const { caption, textStyle } = fields;
  useDiscardIfBlank(draft, textStyle !== null);
  if (!canShareDraft(account, draft)) {
    return (
      <>
        <PrivateDraftNotice draft={{ ...draft, ...fields }} />
        {form.sheets}
      </>
    );
  }

  const changeCaption = (text: string): void => changeFields({ caption: text });
  return (
    <ScrollScreen
      header={<StackHeader title={textStyle ? 'Text post' : 'Share it'} />}
      footer={
        <>
          <MentionSuggestions text={caption} onChangeText={changeCaption} />
          <Button
            label="Publish"
            icon="paper-plane"
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <OfflineBanner message="We’ll send your post when you’re back online." />
      {textStyle ? (
        <View role="img" accessible aria-label="Preview" style={styles.card}>
          <TextPostCard text={caption.trim() || 'Your words go here'} textStyle={textStyle} />
        </View>
      ) : (
        <FramedPreview draft={draft} />
      )}
      <TextField
        label={textStyle ? 'Your words' : 'Caption'}
        placeholder={account.role === 'child' ? 'Say something! Type @ to add a friend.' : 'Say something!'}
        multiline
        characterLimit={POST_LIMITS.maxCaptionLength}
        value={caption}
        error={form.captionError}
        onChangeText={changeCaption}
      />
      {textStyle && (
        <TextStylePicker textStyle={textStyle} onChange={(style) => changeFields({ textStyle: style })} />
      )}
      <TagFields
        tagText={fields.tagText}
        tagCount={form.tags.length}
        error={form.tagError}
        onChangeText={(tagText) => changeFields({ tagText })}
      />
      <TargetPicker fields={fields} onChange={changeFields} />
      {form.sheets}
    </ScrollScreen>
  );
}

function NewTextPost({ groupId }: { groupId: string | null }): ReactNode {
  const { id } = useAccount();
  const [draft] = useState(() => buildDraft(id, 'text', { groupId, textStyle: INITIAL_TEXT_STYLE }));
  return <PublishForm draft={draft} />;
}

export function PublishScreen({ route }: ScreenProps<'Publish'>): ReactNode {
  const { draftId, groupId = null } = route.params ?? {};
  if (draftId === undefined) return <NewTextPost groupId={groupId} />;
  return (
    <DraftLoader draftId={draftId}>{(draft) => <PublishForm key={draft.id} draft={draft} />}</DraftLoader>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
});
