import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { FirstSyncCard } from '../../components/FirstSyncCard';
import { JournalQuery } from '../../components/JournalQuery';
import { ListScreen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { parseSearchTerms, searchJournal } from '../../domain/journalSearch';
import { formatCount } from '../../domain/text';
import { useAnnouncement, useLiveAnnouncement } from '../../hooks/useAnnouncement';
import { useSearchIndex } from '../../hooks/useHistory';
import { spacing } from '../../theme';
import { SearchResult } from './SearchResult';

function NoResults() {
  const title = 'Nothing found';
  useAnnouncement(title);
  return (
    <EmptyState icon="magnify" title={title} message="Try fewer words, or just the start of one." />
  );
}

export function SearchScreen() {
  const indexQuery = useSearchIndex();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const terms = useMemo(() => parseSearchTerms(deferredQuery), [deferredQuery]);
  const index = indexQuery.isSuccess ? indexQuery.data : null;
  const results = useMemo(() => searchJournal(index ?? [], terms), [index, terms]);
  const resultCountText = results.length > 0 ? formatCount(results.length, 'result') : '';
  useLiveAnnouncement(resultCountText);

  const header = (
    <>
      <StackHeader title="Search" />
      <View style={styles.field}>
        <FirstSyncCard />
        <TextField
          label="Search your journal"
          placeholder="Search your journal"
          isLabelHidden
          icon="magnify"
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          clearButtonMode="while-editing"
          value={query}
          onChangeText={setQuery}
        />
        {resultCountText !== '' && (
          <Text variant="caption" color="textSecondary" aria-live="polite" style={styles.count}>
            {resultCountText}
          </Text>
        )}
      </View>
    </>
  );
  const emptyContent =
    terms.length === 0 ? (
      <EmptyState
        icon="text-search"
        title="Find your own words"
        message="Look through your notes, reflections and good moments. It works offline too."
      />
    ) : (
      <JournalQuery queries={[indexQuery]} skeletonHeights={[110, 110, 110]}>
        {() => <NoResults />}
      </JournalQuery>
    );

  return (
    <ListScreen
      header={header}
      data={results}
      keyExtractor={entry => entry.id}
      initialNumToRender={6}
      windowSize={5}
      keyboardDismissMode="on-drag"
      renderItem={({ item }) => <SearchResult entry={item} terms={terms} />}
      ListEmptyComponent={emptyContent}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.tight, paddingHorizontal: spacing.screen, paddingBottom: spacing.tight },
  count: { paddingHorizontal: 4 },
});
