import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { DailyChallengeBanner } from '@/components/challenges/DailyChallengeBanner';
import { FeedList } from '@/components/posts/FeedList';
import { TopicFilter } from '@/components/TopicFilter';
import { Gutter } from '@/components/ui/Gutter';
import { TOPIC_IDS, type TopicId } from '@/domain/topics';

import { FeedHeader } from './FeedHeader';

export function ForYouFeed({ isActive }: { isActive: boolean }): ReactNode {
  const navigation = useNavigation();
  const [topicId, setTopicId] = useState<TopicId | null>(null);
  return (
    <FeedList
      feed={{ kind: 'community', tag: topicId }}
      allowsTwoColumns
      isActive={isActive}
      header={
        <FeedHeader>
          <Gutter>
            <DailyChallengeBanner />
          </Gutter>
          <TopicFilter topicIds={TOPIC_IDS} selectedId={topicId} onSelect={setTopicId} />
        </FeedHeader>
      }
      empty={{
        pose: 'paint',
        title: 'Nothing here yet',
        message: topicId
          ? `Be the first to share something with #${topicId}!`
          : 'Be the first to share a drawing!',
        action: { label: 'Make something', icon: 'brush', onPress: () => navigation.navigate('Create') },
      }}
    />
  );
}
