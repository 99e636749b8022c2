import { type ReactNode, useState } from 'react';

import type { Draft } from '@/domain/drafts/schema';
import { useTileColumnCount } from '@/hooks/useTileColumnCount';
import { useAppDispatch } from '@/store';
import { deleteDraft } from '@/store/draftThunks';

import { showErrorToast } from '../errors';
import { QueryList } from '../lists/QueryList';
import { PostTilesSkeleton } from '../posts/PostTile';
import { ConfirmSheet } from '../ui/ConfirmSheet';

import { DraftTile } from './DraftTile';
import { useDrafts } from './useDrafts';

/** The drafts on this device. Only the visible tiles read a file, and each reads a bounded thumbnail. */
export function DraftsGrid({ header }: { header?: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const columnCount = useTileColumnCount();
  const source = useDrafts();
  const [draftToDelete, setDraftToDelete] = useState<Draft | null>(null);

  const confirmDelete = (): void => {
    if (draftToDelete) dispatch(deleteDraft(draftToDelete)).catch(showErrorToast);
    setDraftToDelete(null);
  };

  return (
    <>
      <QueryList
        source={{ ...source, data: source.data?.filter(({ status }) => status.state !== 'sent') }}
        columnCount={columnCount}
        header={header}
        renderItem={(draft) => <DraftTile draft={draft} onDelete={() => setDraftToDelete(draft)} />}
        skeleton={<PostTilesSkeleton />}
        empty={{ pose: 'think', title: 'No drafts yet', message: 'Whatever you start is saved here.' }}
      />
      <ConfirmSheet
        isVisible={draftToDelete !== null}
        title="Delete this draft?"
        message="It will be gone for good."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={confirmDelete}
        onCancel={() => setDraftToDelete(null)}
      />
    </>
  );
}
