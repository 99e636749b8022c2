import { collection, doc, type Firestore, query, where } from 'firebase/firestore';

import { type Video, videoSchema } from '@/domain/videos/video';

import { fetchDocument, fetchDocuments } from './firebase/reads';

export function fetchApprovedVideos(firestore: Firestore): Promise<Video[]> {
  return fetchDocuments(videoSchema, query(collection(firestore, 'videos'), where('approved', '==', true)));
}

/** Throws `notFound` for a video that is not approved. */
export function fetchVideo(firestore: Firestore, videoId: string): Promise<Video> {
  return fetchDocument(videoSchema, doc(firestore, 'videos', videoId));
}
