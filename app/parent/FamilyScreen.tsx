import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/errors';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { MessageState } from '@/components/ui/MessageState';
import { ScrollScreen } from '@/components/ui/Screen';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { getErrorCode } from '@/domain/errors';
import { useListChildrenQuery } from '@/store/parentApi';

import { AccessCard } from './AccessCard';
import { ChildControls } from './ChildControls';
import { ConsentCard } from './ConsentCard';
import { DataControls } from './privacy/DataControls';
import { SanctionBanner } from './SanctionBanner';
import { WeekCard } from './WeekCard';

export function FamilyScreen(): ReactNode {
  const { parentAuthenticator } = useServices();
  const { data, error, refetch } = useListChildrenQuery(null);
  // The cached list outlives a refused reload, as after a deletion whose response was lost.
  const children = getErrorCode(error) === 'sessionEnded' ? undefined : data;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const child = children?.find(({ id }) => id === selectedId) ?? children?.[0];

  const header = (
    <View style={styles.header}>
      <TabHeader title="Your *family*">
        <IconButton
          label="Sign out"
          icon="log-out-outline"
          background="background"
          onPress={() => void parentAuthenticator.signOut()}
        />
      </TabHeader>
      <ChipRow>
        {children?.map(({ id, username, avatarId }) => (
          <Chip
            key={id}
            label={username}
            pictureId={avatarId}
            background="background"
            isSelected={id === child?.id}
            onPress={() => setSelectedId(id)}
          />
        ))}
      </ChipRow>
    </View>
  );

  return (
    <ScrollScreen background="surface" header={header}>
      <OfflineBanner message="Changes need a connection." />
      {!children && (error ? <ErrorState error={error} onRetry={refetch} /> : <RowsSkeleton rowCount={4} />)}
      {children?.length === 0 && (
        <MessageState
          pose="wave"
          title="No children yet"
          message="A child appears here once you approve their request."
        />
      )}
      {child && (
        <Fragment key={child.id}>
          <SanctionBanner child={child} />
          <WeekCard child={child} />
          <ChildControls child={child} />
          <AccessCard child={child} />
          <ConsentCard child={child} />
          <DataControls child={child} />
        </Fragment>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
});
