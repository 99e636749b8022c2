import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/errors';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { StackHeader } from '@/components/ui/Header';
import { PictureCircle } from '@/components/ui/PictureCircle';
import { Screen } from '@/components/ui/Screen';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import type { ScreenProps } from '@/constants/routes';
import { SPACING, type TintName } from '@/constants/theme';
import { CHILD_NOTICE_SECTIONS, COMMUNITY_RULE_SECTIONS } from '@/domain/legal/childPages';
import { NOTICE_SECTIONS, NOTICE_VERSION } from '@/domain/legal/consentNotice';
import type { LegalSection } from '@/domain/legal/section';
import { useGetOperatorQuery } from '@/store/parentApi';

const PAGE_LABELS = {
  childNotice: 'Privacy for kids',
  rules: 'Rules',
  parentNotice: 'Privacy for parents',
  contact: 'Contact',
};

type PageName = keyof typeof PAGE_LABELS;

/** The page that opens comes first, so that its chip is in view. */
const PAGE_ORDERS = {
  childNotice: ['childNotice', 'rules', 'parentNotice', 'contact'],
  parentNotice: ['parentNotice', 'contact', 'rules', 'childNotice'],
} satisfies Record<string, PageName[]>;

const TINTS: TintName[] = ['blue', 'peach', 'violet', 'pink', 'green', 'yellow'];

function SectionCards({ sections }: { sections: LegalSection[] }): ReactNode {
  return sections.map(({ pictureId, title, text }, index) => (
    <Card key={title}>
      <View style={styles.titleRow}>
        <PictureCircle pictureId={pictureId} tint={TINTS[index % TINTS.length] ?? 'blue'} size={44} />
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText selectable color="textSecondary">
        {text}
      </AppText>
    </Card>
  ));
}

/** Plain text, because nothing in a children's app may link out of it. */
function OperatorContact(): ReactNode {
  const { data: operator, error, refetch } = useGetOperatorQuery(null);
  if (!operator)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <RowsSkeleton rowCount={2} />;
  return (
    <SectionCards
      sections={[
        { pictureId: 'envelope', title: `Doodlecove is run by ${operator.name}`, text: operator.contact },
        {
          pictureId: 'owl',
          title: 'Worried about something?',
          text: 'Report it in the app, and a moderator will look. If someone is in danger right now, call 911.',
        },
      ]}
    />
  );
}

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactNode {
  const [page, setPage] = useState<PageName>(route.params.page);

  const header = (
    <View style={styles.header}>
      <StackHeader title="Privacy and rules" background="surface" />
      <ChipRow>
        {PAGE_ORDERS[route.params.page].map((name) => (
          <Chip
            key={name}
            label={PAGE_LABELS[name]}
            background="background"
            isSelected={name === page}
            onPress={() => setPage(name)}
          />
        ))}
      </ChipRow>
    </View>
  );

  return (
    <Screen background="surface" header={header}>
      {/* The key starts each page at its top. */}
      <ScrollView key={page} tabIndex={0} contentContainerStyle={styles.content}>
        {page === 'childNotice' && <SectionCards sections={CHILD_NOTICE_SECTIONS} />}
        {page === 'rules' && <SectionCards sections={COMMUNITY_RULE_SECTIONS} />}
        {page === 'parentNotice' && (
          <>
            <SectionCards sections={NOTICE_SECTIONS} />
            <AppText variant="caption" color="textSecondary" isCentered>
              Version {NOTICE_VERSION}. This is the notice that we send when we ask for your consent.
            </AppText>
          </>
        )}
        {page === 'contact' && <OperatorContact />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.gutter, paddingTop: SPACING.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
