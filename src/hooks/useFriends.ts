import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { rerunQueries } from '../contexts/JournalQueryProvider';
import {
  fetchBlockedUsers,
  fetchFriends,
  searchUsers,
  sendFriendAction,
} from '../services/api/friends';
import type { Friend, FriendAction, PublicProfile } from '../services/api/friends';
import { useApi } from './useApi';
import { useDebouncedValue } from './useDebouncedValue';
import { useLiveTopic } from './useLiveTopic';

export type { Friend, FriendAction, PublicProfile };

const SEARCH_DEBOUNCE_MS = 250;

function useLiveQuery<Data>(name: string, fetchData: () => Promise<Data>): UseQueryResult<Data> {
  const queryClient = useQueryClient();
  const queryKey = ['friends', name];
  useLiveTopic('friends', () => rerunQueries(queryClient, { queryKey }));
  return useQuery({ queryKey, queryFn: fetchData });
}

/** Friends, and requests in both directions. */
export function useFriends(): UseQueryResult<Friend[]> {
  const api = useApi();
  return useLiveQuery('list', () => fetchFriends(api));
}

export function useBlockedUsers(): UseQueryResult<PublicProfile[]> {
  const api = useApi();
  return useLiveQuery('blocked', () => fetchBlockedUsers(api));
}

/** Searches once `query` stops changing, and keeps the previous result meanwhile. */
export function useUserSearch(query: string): UseQueryResult<PublicProfile[]> {
  const api = useApi();
  const debouncedQuery = useDebouncedValue(query, SEARCH_DEBOUNCE_MS);
  return useQuery({
    queryKey: ['friends', 'search', debouncedQuery],
    queryFn: () => searchUsers(api, debouncedQuery),
    enabled: debouncedQuery !== '',
    placeholderData: keepPreviousData,
  });
}

/** Stays pending until the lists show the result. */
export function useFriendMutation(
  userId: string,
  onError: (error: Error) => void,
): UseMutationResult<void, Error, FriendAction> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: action => sendFriendAction(api, action, userId),
    onError,
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['friends'] }),
  });
}
