import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { PictureCircle } from '@/components/ui/PictureCircle';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/theme';
import { ENGINES } from '@/domain/games/engines';
import type { Game } from '@/domain/games/game';

const STEP_TINTS = ['blue', 'yellow', 'green'] as const;

export function HowToPlaySteps({ game }: { game: Game }): ReactNode {
  return ENGINES[game.settings.engine].steps.map(({ pictureId, text }, index) => (
    <View key={text} style={styles.step}>
      <PictureCircle pictureId={pictureId} tint={STEP_TINTS[index] ?? 'peach'} size={48} />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  ));
}

export function HowToPlaySheet({ game, onClose }: { game: Game; onClose: () => void }): ReactNode {
  return (
    <Sheet isVisible title="How to play" onClose={onClose}>
      <HowToPlaySteps game={game} />
      <Button label="Got it!" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
