import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { Author } from '@/domain/accounts/schema';

import { Avatar } from './Avatar';
import { AppText } from './ui/AppText';
import { Username } from './Username';

/** An avatar, a name and one line of detail. It takes the free width of its row. */
export function AuthorRow({ author, detail }: { author: Author; detail?: string }): ReactNode {
  return (
    <View style={styles.row}>
      <Avatar avatarId={author.avatarId} isCreator={author.isCreator} size={42} />
      <View style={styles.text}>
        <Username username={author.username} variant="bodyStrong" />
        {!!detail && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
