import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AuthorRow } from '@/components/AuthorRow';
import { QueryList } from '@/components/lists/QueryList';
import { FollowButton } from '@/components/people/FollowButton';
import { Card } from '@/components/ui/Card';
import { Gutter } from '@/components/ui/Gutter';
import { StackHeader } from '@/components/ui/Header';
import { MascotNote } from '@/components/ui/MascotNote';
import { Screen } from '@/components/ui/Screen';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { useListCreatorsQuery } from '@/store/usersApi';

export function CreatorListScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen header={<StackHeader title="Creators" />}>
      <QueryList
        source={useListCreatorsQuery()}
        header={
          <Gutter style={styles.header}>
            <MascotNote
              pose="paint"
              tint="blue"
              title="Meet the makers"
              message="They make pictures, quizzes and challenges for you."
            />
          </Gutter>
        }
        renderItem={(creator) => (
          <Card style={styles.row}>
            <Touchable
              label={creator.username}
              onPress={() => navigation.navigate('Profile', { userId: creator.id })}
              style={styles.profile}
            >
              <AuthorRow author={creator} detail="Verified creator" />
            </Touchable>
            <FollowButton creatorId={creator.id} />
          </Card>
        )}
        skeleton={<RowsSkeleton />}
        empty={{ pose: 'sleep', title: 'No creators yet', message: 'They’re on their way. Come back soon!' }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  profile: { flex: 1, minHeight: SIZES.touchTarget },
});
