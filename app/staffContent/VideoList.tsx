import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { buildVideoEntry } from '@/components/catalogue/entries';
import { useServices } from '@/context/ServicesContext';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { watchAllVideos } from '@/services/staffContent';

import { ContentList } from './ContentList';
import type { ContentEntry } from './ContentRow';

export function VideoList(): ReactNode {
  const navigation = useNavigation();
  const { functionsUrl } = useServices();
  const source = useLiveQuery(watchAllVideos);
  const entries = source.data?.map((video): ContentEntry => ({
    ...buildVideoEntry(video, functionsUrl),
    state: video.approved ? 'published' : 'withdrawn',
  }));

  return (
    <ContentList
      source={{ ...source, data: entries }}
      pluralNoun="videos"
      emptyMessage="Videos appear here once the catalog is imported."
      onSelect={(videoId) => navigation.navigate('VideoReview', { videoId })}
    />
  );
}
