import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { InlineMessage } from '../../components/InlineMessage';
import { ListScreen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { ServerQueryState } from '../../components/ServerQueryState';
import { TextField } from '../../components/TextField';
import { useFriends, useUserSearch } from '../../hooks/useFriends';
import type { Friend, PublicProfile } from '../../hooks/useFriends';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import { FriendSettings } from './FriendSettings';
import { PersonCard } from './PersonCard';

/** A string is a section title. */
type Item = string | PublicProfile | Friend;

function buildSections(friends: Friend[]): Item[] {
  function buildSection(state: Friend['state'], title?: string): Item[] {
    const members = friends.filter(friend => friend.state === state);
    return title && members.length > 0 ? [title, ...members] : members;
  }
  return [
    ...buildSection('incoming'),
    ...buildSection('accepted', 'Your friends'),
    ...buildSection('outgoing', 'Waiting for an answer'),
  ];
}

export function FriendsScreen() {
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const isSearching = query !== '';
  const friends = useFriends();
  const search = useUserSearch(query);
  const { refetch } = friends;
  // A friend's check-in sends no live event, so streaks are refreshed here.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  function listItems(): Item[] {
    if (!isSearching) return buildSections(friends.data ?? []);
    return (search.data ?? []).map(user => friends.data?.find(({ id }) => id === user.id) ?? user);
  }

  function renderEmptyState() {
    const shownQuery = isSearching ? search : friends;
    if (!shownQuery.data || shownQuery.isPlaceholderData) {
      return <ServerQueryState query={shownQuery} skeletonHeights={[74, 74, 74]} />;
    }
    return isSearching ? (
      <EmptyState
        icon="account-search-outline"
        title="Nobody by that name"
        message="Try more of their name, or ask for their name and tag. They may have turned search off."
      />
    ) : (
      <EmptyState
        icon="account-heart-outline"
        title="A little company"
        message="Search for someone you know. If you both like, you can share your streaks."
      />
    );
  }

  const isListStale = friends.data !== undefined && (friends.isRefetchError || !isOnline);
  const staleListMessage = isOnline
    ? 'This list couldn’t be refreshed. Pull down to try again.'
    : 'You’re offline, so this list may be out of date.';
  return (
    <ListScreen<Item>
      header={
        <>
          <StackHeader title="Friends" />
          <View style={styles.search}>
            <TextField
              label="Search by name"
              placeholder="Search by name"
              isLabelHidden
              icon="magnify"
              autoCorrect={false}
              clearButtonMode="while-editing"
              returnKeyType="search"
              value={searchText}
              onChangeText={setSearchText}
            />
          </View>
        </>
      }
      data={listItems()}
      keyExtractor={item => (typeof item === 'string' ? item : item.id)}
      renderItem={({ item }) =>
        typeof item === 'string' ? <SectionHeader title={item} /> : <PersonCard person={item} />
      }
      keyboardDismissMode="on-drag"
      onRefresh={refetch}
      ListHeaderComponent={
        <View style={styles.notices}>
          <InlineMessage
            icon="lock-outline"
            message="Friends never see your answers, notes or scores."
          />
          {!isSearching && isListStale && (
            <InlineMessage icon="cloud-off-outline" message={staleListMessage} />
          )}
        </View>
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={isSearching ? undefined : <FriendSettings />}
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingTop: 2, paddingBottom: spacing.tight },
  notices: { gap: spacing.tight },
});
