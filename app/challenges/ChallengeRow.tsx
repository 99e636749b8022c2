import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PictureCircle } from '@/components/ui/PictureCircle';
import { StatusPill, type StatusPillProps } from '@/components/ui/StatusPill';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { ChallengePrompt } from '@/domain/challenges/prompts';

interface ChallengeRowProps extends ChallengePrompt {
  detail: string;
  status?: StatusPillProps;
  onPress: () => void;
}

export function ChallengeRow({ prompt, pictureId, detail, status, onPress }: ChallengeRowProps): ReactNode {
  return (
    <Touchable
      label={`${detail}: ${prompt}`}
      accessibilityHint={status?.label}
      onPress={onPress}
      style={styles.cell}
    >
      <Card style={styles.row}>
        <PictureCircle pictureId={pictureId} tint="violet" size={52} />
        <View style={styles.text}>
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
          <AppText variant="bodyStrong">{prompt}</AppText>
          {status && <StatusPill {...status} />}
        </View>
        <Icon name="chevron-forward" color="textSecondary" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
});
