import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Composer } from '@/components/Composer';
import { FeatureNotice } from '@/components/FeatureNotice';
import { IconButton } from '@/components/ui/IconButton';
import { MascotNote } from '@/components/ui/MascotNote';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { createStyles } from '@/context/ThemeContext';
import { getFeatureDenial } from '@/domain/accounts/permissions';
import { MAX_MESSAGE_LENGTH } from '@/domain/messages/schema';

import { PictureSheet } from './PictureSheet';
import { useChatComposer } from './useChatComposer';

export function ChatComposer({ groupId }: { groupId: string }): ReactNode {
  const styles = useStyles();
  const canSend = getFeatureDenial(useAccount(), 'sendingChat') === null;
  const { text, note, reminderSheet, changeText, sendContent } = useChatComposer(groupId);
  const [isPickingPicture, setIsPickingPicture] = useState(false);

  return (
    <>
      {note && (
        <View style={styles.note}>
          <MascotNote {...note} />
        </View>
      )}
      <View style={styles.bar}>
        <FeatureNotice feature="sendingChat" />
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
      {isPickingPicture && (
        <PictureSheet
          onClose={() => setIsPickingPicture(false)}
          onSelect={(content) => {
            setIsPickingPicture(false);
            sendContent(content);
          }}
        />
      )}
      {reminderSheet}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  note: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  bar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, backgroundColor: colors.background },
}));
