import { type ReactNode, useState } from 'react';

import { ErrorNote } from '../errors';
import { Button } from '../ui/Button';
import { MascotNote } from '../ui/MascotNote';

interface DeleteFormProps {
  deleteContent: () => Promise<unknown>;
  onDone: () => void;
  onCancel: () => void;
}

/** Asks before deleting the user's own post or comment. Content for a Sheet. */
export function DeleteForm({ deleteContent, onDone, onCancel }: DeleteFormProps): ReactNode {
  const [request, setRequest] = useState<{ isLoading: boolean; error?: unknown }>({ isLoading: false });

  const submitDeletion = (): void => {
    setRequest({ isLoading: true });
    deleteContent().then(onDone, (error: unknown) => setRequest({ isLoading: false, error }));
  };

  return (
    <>
      <MascotNote pose="think" tint="warm" message="It goes away for everyone, and you can’t get it back." />
      <ErrorNote error={request.error} />
      <Button
        label="Delete"
        icon="trash"
        tone="danger"
        isLoading={request.isLoading}
        onPress={submitDeletion}
      />
      <Button label="Keep it" tone="neutral" onPress={onCancel} />
    </>
  );
}
