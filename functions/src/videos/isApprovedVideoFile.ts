import { videos } from './collections';

/** Whether `fileName` is the file or the poster of an approved video. */
export async function isApprovedVideoFile(fileName: string): Promise<boolean> {
  const field = fileName.endsWith('.mp4') ? 'fileName' : 'posterFileName';
  const matches = await videos.list(videos.ref.where(field, '==', fileName));
  return matches.some(({ approved }) => approved);
}
