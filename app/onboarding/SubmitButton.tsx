import { type ReactNode, useEffect, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';

const SLOW_REQUEST_MS = 10_000;

interface SubmitButtonProps {
  label: string;
  isLoading: boolean;
  onPress: () => void;
}

/** Shows a spinner while `isLoading`, and offers a retry once the request has taken 10 seconds. */
export function SubmitButton({ label, isLoading, onPress }: SubmitButtonProps): ReactNode {
  const [isSlow, setIsSlow] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isLoading) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_REQUEST_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isLoading, retryCount]);

  if (!isSlow) return <Button label={label} tone="neutral" isLoading={isLoading} onPress={onPress} />;

  const retryRequest = (): void => {
    setRetryCount(retryCount + 1);
    onPress();
  };
  return (
    <>
      <Banner
        icon="hourglass"
        tint="yellow"
        title="This is taking a while."
        message="Keep waiting, or try again."
      />
      <Button label="Try again" icon="refresh" tone="neutral" onPress={retryRequest} />
    </>
  );
}
