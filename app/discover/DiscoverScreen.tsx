import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CreatorShelf } from '@/components/catalogue/CreatorShelf';
import { StatusBanners } from '@/components/StatusBanners';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Gutter } from '@/components/ui/Gutter';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { parseSearchTags } from '@/domain/catalogue/search';
import { TOPIC_IDS, TOPICS } from '@/domain/topics';
import { useListCreatorsQuery } from '@/store/usersApi';

import { CreatorRow } from './CreatorRow';
import { KindTiles } from './KindTiles';
import { SearchResults } from './SearchResults';

/** Each search reads posts from the server, so it waits for a pause in typing. */
const SEARCH_DEBOUNCE_MS = 300;

function Overview({ onSearch }: { onSearch: (text: string) => void }): ReactNode {
  const navigation = useNavigation();
  const { role } = useAccount();
  const { data: creators = [] } = useListCreatorsQuery();
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.overview}
    >
      <Gutter>
        <StatusBanners />
        {role === 'creator' && (
          <Button
            label="My quizzes"
            pictureId="memo"
            tone="secondary"
            onPress={() => navigation.navigate('MyQuizzes')}
          />
        )}
        <KindTiles />
      </Gutter>
      <CreatorRow creators={creators} />
      <ChipRow>
        {TOPIC_IDS.map((id) => (
          <Chip key={id} {...TOPICS[id]} onPress={() => onSearch(`#${id}`)} />
        ))}
      </ChipRow>
      <CreatorShelf />
    </ScrollView>
  );
}

export function DiscoverScreen(): ReactNode {
  const [text, setText] = useState('');
  const [searchedText, setSearchedText] = useState('');
  const tags = parseSearchTags(searchedText);

  useEffect(() => {
    const timer = setTimeout(() => setSearchedText(text), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const searchNow = (nextText: string): void => {
    setText(nextText);
    setSearchedText(nextText);
  };

  return (
    <Screen isFullWidth header={<TabHeader title="What’s *fun* today?" />}>
      <Gutter style={styles.search}>
        <View style={styles.field}>
          <TextField
            label="Search"
            isLabelHidden
            icon="search"
            placeholder="Search, like #space"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            value={text}
            onChangeText={setText}
            onSubmitEditing={() => searchNow(text)}
          />
        </View>
        {text !== '' && <IconButton label="Clear search" icon="close" onPress={() => searchNow('')} />}
      </Gutter>
      {tags.length > 0 ? (
        <SearchResults key={tags.join()} tags={tags} onClear={() => searchNow('')} />
      ) : (
        <Overview onSearch={searchNow} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.md },
  field: { flex: 1 },
  overview: { gap: SPACING.sm, paddingBottom: SPACING.xxl },
});
