import { useState } from 'react';

import { JournalQuery } from '../../components/JournalQuery';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import {
  checkInDraftSchema,
  createCheckInDraft,
  getCheckInDraftKey,
  hasReflectionContent,
  QUESTION_PAGES,
} from '../../domain/checkInDraft';
import type { CheckInDraft } from '../../domain/checkInDraft';
import { getSignalRange } from '../../domain/usualRange';
import { useDraft } from '../../hooks/useDraft';
import { useCheckIns, useHabits } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { RootRoutes, ScreenProps } from '../routes';
import { CheckInFlow } from './CheckInFlow';

/** Loads the saved check-in and any draft, then starts the flow. */
export function CheckInScreen({ route: { params } }: ScreenProps<'CheckIn'>) {
  const today = useToday();
  const [startedDate] = useState(today);
  const openedDate = params.localDate ?? startedDate;
  const checkInsQuery = useCheckIns(getSignalRange(openedDate));
  const habitsQuery = useHabits();
  const storedDraft = useDraft(getCheckInDraftKey(params.localDate ?? null), checkInDraftSchema);

  if (!checkInsQuery.data || !habitsQuery.data || !storedDraft.isLoaded) {
    return (
      <Screen header={<StackHeader />}>
        <JournalQuery queries={[checkInsQuery, habitsQuery]} skeletonHeights={[]}>
          {() => null}
        </JournalQuery>
      </Screen>
    );
  }

  const savedCheckIn = checkInsQuery.data.find(checkIn => checkIn.localDate === openedDate);
  const savedContent = createCheckInDraft(params.localDate ?? null, startedDate, savedCheckIn);
  return (
    <CheckInFlow
      savedContent={savedContent}
      initialDraft={applyRouteParams(storedDraft.draft ?? savedContent, savedContent, params)}
      recentCheckIns={checkInsQuery.data}
      habits={habitsQuery.data.filter(habit => habit.archivedAt === null)}
    />
  );
}

function applyRouteParams(
  draft: CheckInDraft,
  savedContent: CheckInDraft,
  { kind, mood, earlierDate }: RootRoutes['CheckIn'],
): CheckInDraft {
  const isFull = kind === 'full' || savedContent.kind === 'full' || hasReflectionContent(draft);
  const hasPage = isFull || QUESTION_PAGES.some(page => page === draft.page);
  return {
    ...draft,
    startedDate: earlierDate ?? draft.startedDate,
    kind: isFull ? 'full' : 'quick',
    page: hasPage ? draft.page : 'positiveMoment',
    ...(mood && { mood, page: 'sleepHours' }),
  };
}
