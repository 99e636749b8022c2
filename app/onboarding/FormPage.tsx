import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ScrollScreen } from '@/components/ui/Screen';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStyles } from '@/context/ThemeContext';

/** In a shorter window the illustration gives its room to the fields. */
const MIN_ILLUSTRATED_HEIGHT = 640;

interface FormPageProps {
  header: ReactNode;
  illustration: ReactNode;
  title: string;
  subtitle: string;
  footer: ReactNode;
  children?: ReactNode;
}

/** A white card on full orange: the layout of every sign-up and sign-in step. */
export function FormPage({
  header,
  illustration,
  title,
  subtitle,
  footer,
  children,
}: FormPageProps): ReactNode {
  const styles = useStyles();
  const isIllustrated = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT || !children;
  return (
    <ScrollScreen background="primary" header={header} footer={footer}>
      <View style={styles.card}>
        <View style={styles.introduction}>
          {isIllustrated && <View style={styles.illustration}>{illustration}</View>}
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
          <AppText variant="secondary" color="textSecondary" isCentered>
            {subtitle}
          </AppText>
        </View>
        {children}
      </View>
    </ScrollScreen>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.gutter,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  introduction: { alignItems: 'center', gap: SPACING.xs },
  illustration: { marginBottom: SPACING.sm },
}));
