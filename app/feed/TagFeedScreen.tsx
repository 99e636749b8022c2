import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { OfflineBanner } from '@/components/OfflineBanner';
import { FeedList } from '@/components/posts/FeedList';
import { Gutter } from '@/components/ui/Gutter';
import { StackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/routes';

export function TagFeedScreen({ route }: ScreenProps<'TagFeed'>): ReactNode {
  const navigation = useNavigation();
  const { tag } = route.params;
  return (
    <Screen isFullWidth header={<StackHeader title={`#${tag}`} />}>
      <FeedList
        key={tag}
        allowsTwoColumns
        feed={{ kind: 'community', tag }}
        header={
          <Gutter>
            <OfflineBanner />
          </Gutter>
        }
        empty={{
          pose: 'paint',
          title: 'Nothing here yet',
          message: `Be the first to share something with #${tag}!`,
          action: { label: 'Make something', icon: 'brush', onPress: () => navigation.navigate('Create') },
        }}
      />
    </Screen>
  );
}
