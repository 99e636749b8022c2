import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gutter } from '@/components/ui/Gutter';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/theme';
import { GROUP_LIMITS } from '@/domain/groups/schema';
import { getSearchWords } from '@/domain/groups/search';
import { GROUP_LIST_MAX_AGE_SECONDS, useSearchGroupsQuery } from '@/store/groupsApi';

import { PublicGroupsList } from './PublicGroupsList';
import { TopicChips } from './TopicChips';

const DEBOUNCE_MS = 250;
/** Bounds the query's filters. No Group's name and topic are longer. */
const MAX_SEARCH_LENGTH = GROUP_LIMITS.maxNameLength + GROUP_LIMITS.maxTopicLength;

/** Lists the largest Groups until something is typed. */
export function GroupSearch({ header }: { header: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [words, setWords] = useState<string[]>([]);
  const { data, error, refetch } = useSearchGroupsQuery(words, {
    refetchOnMountOrArgChange: GROUP_LIST_MAX_AGE_SECONDS,
  });

  useEffect(() => {
    const timer = setTimeout(
      () => setWords(getSearchWords(text.trim().slice(0, MAX_SEARCH_LENGTH))),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <>
      <Gutter style={styles.row}>
        <TextField
          label="Search Groups"
          isLabelHidden
          icon="search"
          placeholder="What do you love?"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          clearButtonMode="while-editing"
          value={text}
          onChangeText={setText}
        />
      </Gutter>
      <PublicGroupsList
        // The previous results stay while the next ones load, but not in place of a failure.
        source={{ data: error ? undefined : data, error, refetch }}
        header={
          <>
            <View style={styles.row}>
              <TopicChips text={text} onChangeText={setText} />
            </View>
            {header}
          </>
        }
        empty={{
          pose: 'think',
          title: 'No Groups found',
          message: 'Try another word, or be the first to start one!',
          action: { label: 'Create a Group', icon: 'add', onPress: () => navigation.navigate('CreateGroup') },
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },
});
