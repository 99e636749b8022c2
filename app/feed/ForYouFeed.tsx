import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { DailyChallengeBanner } from '@/components/challenges/DailyChallengeBanner';
import { FeedList } from '@/components/posts/FeedList';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Gutter } from '@/components/ui/Gutter';
import { TOPIC_IDS, type TopicId, TOPICS } from '@/domain/topics';

import { FeedHeader } from './FeedHeader';

export function ForYouFeed({ isActive }: { isActive: boolean }): ReactNode {
  const navigation = useNavigation();
  const [topicId, setTopicId] = useState<TopicId | null>(null);
  return (
    <FeedList
      feed={{ kind: 'community', tag: topicId }}
      isActive={isActive}
      header={
        <FeedHeader>
          <Gutter>
            <DailyChallengeBanner />
          </Gutter>
          <ChipRow>
            <Chip
              label="All"
              pictureId="sparkles"
              isSelected={topicId === null}
              onPress={() => setTopicId(null)}
            />
            {TOPIC_IDS.map((id) => (
              <Chip
                key={id}
                {...TOPICS[id]}
                isSelected={id === topicId}
                onPress={() => setTopicId(id === topicId ? null : id)}
              />
            ))}
          </ChipRow>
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
