import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PictureCircle } from '@/components/ui/PictureCircle';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';
import { searchStickers } from '@/domain/artwork/stickerSearch';
import { type ChallengePrompt, MAX_PROMPT_LENGTH } from '@/domain/challenges/prompts';
import { getPictureLabel, type PictureId } from '@/domain/pictures';

import type { PromptForm } from './usePromptForm';

const DEFAULT_PICTURE_IDS: PictureId[] = [
  'palette',
  'rainbow',
  'rocket',
  'unicorn',
  'dragonFace',
  'robot',
  'whale',
  'cat',
  'pizza',
  'guitar',
  'soccerBall',
  'sunflower',
];
const MATCHES_PER_WORD = 2;

/** Returns the stickers that match the prompt's words first, then the defaults, and always the selected one. */
function suggestPictures({ prompt, pictureId }: ChallengePrompt): PictureId[] {
  const words = prompt.match(/[a-z]{3,}/gi) ?? [];
  const matches = words.flatMap((word) => searchStickers(word).slice(0, MATCHES_PER_WORD));
  const suggestions = [...new Set([...matches, ...DEFAULT_PICTURE_IDS])].slice(0, DEFAULT_PICTURE_IDS.length);
  return suggestions.includes(pictureId) ? suggestions : [...suggestions.slice(0, -1), pictureId];
}

export function PromptFields({ form: { values, error, updateValues } }: { form: PromptForm }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <TextField
        label="Prompt"
        placeholder="Draw a cat on the moon"
        returnKeyType="done"
        characterLimit={MAX_PROMPT_LENGTH}
        value={values.prompt}
        error={error}
        onChangeText={(prompt) => updateValues({ prompt })}
      />
      <AppText variant="secondaryStrong">Picture</AppText>
      <View role="radiogroup" aria-label="Picture" style={styles.options}>
        {suggestPictures(values).map((pictureId) => (
          <Touchable
            key={pictureId}
            label={getPictureLabel(pictureId)}
            role="radio"
            aria-checked={pictureId === values.pictureId}
            onPress={() => updateValues({ pictureId })}
            style={styles.option}
          >
            <View style={[styles.ring, pictureId === values.pictureId && styles.selected]}>
              <PictureCircle pictureId={pictureId} tint="violet" size={40} />
            </View>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { width: '16.6%', minHeight: 52, alignItems: 'center', justifyContent: 'center' },
  ring: { borderRadius: RADIUS.pill, borderWidth: 3, borderColor: colors.transparent },
  selected: { borderColor: colors.primary },
}));
