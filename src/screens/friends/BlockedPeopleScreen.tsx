import { EmptyState } from '../../components/EmptyState';
import { InlineMessage } from '../../components/InlineMessage';
import { ListScreen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { ServerQueryState } from '../../components/ServerQueryState';
import { useBlockedUsers } from '../../hooks/useFriends';
import { ActionCard } from './PersonCard';

const EXPLANATION = 'People you block can’t find you or send you a request.';

export function BlockedPeopleScreen() {
  const blockedUsers = useBlockedUsers();
  return (
    <ListScreen
      header={<StackHeader title="Blocked people" />}
      data={blockedUsers.data}
      keyExtractor={user => user.id}
      renderItem={({ item }) => <ActionCard person={item} action="unblockUser" label="Unblock" />}
      onRefresh={blockedUsers.refetch}
      ListHeaderComponent={
        blockedUsers.data?.length ? <InlineMessage message={EXPLANATION} /> : undefined
      }
      ListEmptyComponent={
        blockedUsers.data ? (
          <EmptyState
            icon="account-check-outline"
            title="Nobody is blocked"
            message={EXPLANATION}
          />
        ) : (
          <ServerQueryState query={blockedUsers} skeletonHeights={[74, 74]} />
        )
      }
    />
  );
}
