import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DraftsGrid } from '@/components/drafts/DraftsGrid';
import { FeatureNotice } from '@/components/FeatureNotice';
import { GradientTile } from '@/components/GradientTile';
import { StatusBanners } from '@/components/StatusBanners';
import { AppText } from '@/components/ui/AppText';
import { Gutter } from '@/components/ui/Gutter';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Mascot } from '@/components/ui/Mascot';
import { Picture } from '@/components/ui/Picture';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/constants/routes';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { createStyles } from '@/context/ThemeContext';
import { getFeatureDenial } from '@/domain/accounts/permissions';

const PICTURE_SIZE = 76;

function CreatorTiles(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <GradientTile
        title="Write a quiz"
        subtitle="Ask your fans"
        gradient="green"
        accentId="lightBulb"
        picture={<Picture pictureId="brain" size={PICTURE_SIZE} />}
        onPress={() => navigation.navigate('QuizEditor')}
      />
      <GradientTile
        title="Set a challenge"
        subtitle="Get everyone drawing"
        gradient="peach"
        accentId="target"
        picture={<Picture pictureId="trophy" size={PICTURE_SIZE} />}
        onPress={() => navigation.navigate('ChallengeEditor')}
      />
    </>
  );
}

function CreateTiles({ groupId }: { groupId?: string }): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const account = useAccount();
  const canPost = getFeatureDenial(account, 'posting') === null;
  return (
    <View style={styles.tiles}>
      <GradientTile
        title="Art canvas"
        subtitle="Brushes, stickers and GIFs"
        gradient="peach"
        accentId="rainbow"
        picture={
          <View style={styles.halo}>
            <Mascot pose="paint" size={104} />
          </View>
        }
        isFullRow
        onPress={() => navigation.navigate('Canvas', { groupId })}
      />
      {getFeatureDenial(account, 'filters') === null && (
        <GradientTile
          title="Selfie"
          subtitle="Try a silly mask"
          gradient="violet"
          accentId="camera"
          picture={<Picture pictureId="disguise" size={PICTURE_SIZE} />}
          onPress={() => navigation.navigate('Selfie', { groupId })}
        />
      )}
      {canPost && (
        <GradientTile
          title="Text post"
          subtitle="Tell us a joke"
          gradient="blue"
          accentId="sparkles"
          picture={<Picture pictureId="memo" size={PICTURE_SIZE} />}
          onPress={() => navigation.navigate('Publish', { groupId })}
        />
      )}
      {canPost && account.role === 'creator' && <CreatorTiles />}
    </View>
  );
}

export function CreateScreen({ route }: ScreenProps<'Create'>): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Screen
      header={
        <TabHeader title="Let’s *create*!">
          <IconButton label="Close" icon="close" onPress={() => navigation.goBack()} />
        </TabHeader>
      }
    >
      <DraftsGrid
        header={
          <Gutter>
            <StatusBanners />
            <FeatureNotice feature="posting" />
            <CreateTiles groupId={route.params?.groupId} />
            <AppText role="heading" variant="heading" style={styles.heading}>
              My drafts
            </AppText>
          </Gutter>
        }
      />
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  halo: { padding: SPACING.sm, borderRadius: RADIUS.pill, backgroundColor: colors.warm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  heading: { marginTop: SPACING.sm },
}));
