import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { ChildSummary } from '@/domain/parents/commands';

const REASON_HINT = 'The reason is in their activity, under Moderation.';

/** Renders nothing unless the child is muted or banned. */
export function SanctionBanner({ child: { status, mutedUntil } }: { child: ChildSummary }): ReactNode {
  if (status === 'banned') {
    return <Banner icon="ban" tint="pink" title="A moderator closed this account." message={REASON_HINT} />;
  }
  if (status !== 'muted' || mutedUntil === null) return null;
  const title = `On a sharing break until ${format(mutedUntil, "MMMM d 'at' h:mm aaa")}.`;
  return <Banner icon="time" tint="yellow" title={title} message={REASON_HINT} />;
}
