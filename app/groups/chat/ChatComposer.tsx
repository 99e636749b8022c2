import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { StickerSheet } from '@/components/artwork/StickerSheet';
import { Composer } from '@/components/Composer';
import { FeatureNotice } from '@/components/FeatureNotice';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { MascotNote } from '@/components/ui/MascotNote';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { createStyles } from '@/context/ThemeContext';
import { getFeatureDenial } from '@/domain/accounts/permissions';
import { MAX_MESSAGE_LENGTH, type MessageContent } from '@/domain/messages/schema';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { useChatComposer } from './useChatComposer';

export function ChatComposer({ groupId }: { groupId: string }): ReactNode {
  const styles = useStyles();
  const canSend = getFeatureDenial(useAccount(), 'sendingChat') === null;
  const { text, note, hasUnsavedWork, reminderSheet, changeText, sendContent } = useChatComposer(groupId);
  const [isPickingPicture, setIsPickingPicture] = useState(false);
  useAnnouncement(note && `${note.title}. ${note.message}`);

  const sendPicture = (content: Partial<MessageContent>): void => {
    setIsPickingPicture(false);
    sendContent(content);
  };

  return (
    <>
      {note && (
        <View style={styles.note}>
          <MascotNote {...note} />
        </View>
      )}
      <View style={styles.bar}>
        <FeatureNotice feature="sendingChat" />
        {hasUnsavedWork && (
          <Banner
            icon="warning"
            tint="yellow"
            title="Can’t save on this device."
            message="Send your message before you close the app."
          />
        )}
        {canSend && (
          <Composer
            label="Say something kind"
            value={text}
            characterLimit={MAX_MESSAGE_LENGTH}
            onChangeText={changeText}
            onSend={() => sendContent({ text: text.trim() })}
            leftAction={
              <IconButton
                label="Stickers and GIFs"
                icon="happy"
                color="primaryText"
                background="primaryTint"
                onPress={() => setIsPickingPicture(true)}
              />
            }
          />
        )}
      </View>
      {canSend && isPickingPicture && (
        <StickerSheet
          initialPackId="faces"
          onSelectSticker={(stickerId) => sendPicture({ stickerId })}
          onSelectGif={(gifId) => sendPicture({ gifId })}
          onClose={() => setIsPickingPicture(false)}
        />
      )}
      {reminderSheet}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  note: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  bar: {
    gap: SPACING.sm,
    padding: SPACING.md,
    backgroundColor: colors.background,
  },
}));
