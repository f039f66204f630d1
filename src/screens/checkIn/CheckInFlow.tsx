import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineMessage';
import { Screen } from '../../components/Screen';
import { SupportLink } from '../../components/SupportControls';
import { showToast } from '../../components/Toast';
import { usePlatform } from '../../contexts/PlatformContext';
import { SCALE_FIELDS } from '../../domain/areas';
import { getPageError, hasAllAnswers, listCheckInPages } from '../../domain/checkInDraft';
import type { CheckInDraft } from '../../domain/checkInDraft';
import type { LocalDate } from '../../domain/localDate';
import type { CheckIn, Habit } from '../../domain/records';
import { useStepBack } from '../../hooks/useStepBack';
import { useToday } from '../../hooks/useToday';
import { useVoiceRecorder } from '../../hooks/useVoiceRecorder';
import { CheckInHeader } from './CheckInHeader';
import { CheckInPageContent } from './CheckInPageContent';
import { EarlierDayChoice } from './EarlierDayChoice';
import { useCheckInDraft } from './useCheckInDraft';
import { useLastSleepHours } from './useLastSleepHours';
import { useSaveCheckIn } from './useSaveCheckIn';

interface Props {
  savedContent: CheckInDraft;
  initialDraft: CheckInDraft;
  recentCheckIns: CheckIn[];
  habits: Habit[];
}

export function CheckInFlow({ savedContent, initialDraft, recentCheckIns, habits }: Props) {
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const today = useToday();
  const { draft, getDraft, updateDraft, closeDraft } = useCheckInDraft(initialDraft, savedContent);
  const recorder = useVoiceRecorder(recording => updateDraft({ recording }));
  const [earlierDate, setEarlierDate] = useState<LocalDate | null>(null);
  const chosenDate = draft.localDate ?? earlierDate;
  const lastSleepHours = useLastSleepHours(draft.localDate ?? today);

  const pages = listCheckInPages(draft.kind, habits.length > 0 || draft.page === 'habits');
  const pageIndex = pages.indexOf(draft.page);
  const previousPage = pages[pageIndex - 1];
  const nextPage = pages[pageIndex + 1];
  const isEditing = draft.openedVersion !== null;

  function showPreviousPage() {
    void recorder.finish();
    updateDraft({ page: previousPage ?? draft.page });
  }

  const leaveFlow = useStepBack(previousPage !== undefined, showPreviousPage);
  const { saveCheckIn, saveError } = useSaveCheckIn(() => {
    void closeDraft();
    leaveFlow();
    showToast('Check-in saved');
  });

  function answerAndAdvance(changes: Partial<CheckInDraft>) {
    haptics.tap();
    updateDraft({ ...changes, page: nextPage ?? draft.page });
  }

  function showNextPage() {
    if (getPageError(draft, draft.page)) return;
    const isOnSleepHours = draft.page === 'sleepHours';
    answerAndAdvance(isOnSleepHours ? { sleepHours: draft.sleepHours ?? lastSleepHours } : {});
  }

  async function submitDraft() {
    if (!(await recorder.finish())) return updateDraft({ page: 'note' });
    const invalidPage = pages.find(page => getPageError(draft, page));
    if (invalidPage) updateDraft({ page: invalidPage });
    else await saveCheckIn(getDraft(), chosenDate);
  }

  async function closeFlow() {
    if (await recorder.finish()) leaveFlow();
    else updateDraft({ page: 'note' });
  }

  function openSupport() {
    updateDraft({ supportRequested: true });
    navigation.navigate('Support', { isDuringCheckIn: true });
  }

  const isPageUnanswered = draft.page === 'positiveMoment' && draft.positiveMoment === null;
  const hasNextButton = nextPage !== undefined && !SCALE_FIELDS.some(field => field === draft.page);
  const canUpgrade =
    draft.kind === 'quick' && hasAllAnswers(draft) && (!nextPage || (isEditing && !previousPage));

  const canChooseDay =
    draft.localDate === null && draft.startedDate < today && (!previousPage || !nextPage);

  return (
    <Screen
      scrollKey={draft.page}
      header={
        <CheckInHeader
          pageNumber={pageIndex + 1}
          pageCount={pages.length}
          onBack={previousPage && showPreviousPage}
          onClose={closeFlow}
          onSave={isEditing && nextPage ? submitDraft : undefined}
        />
      }
      footer={
        <>
          {saveError && <InlineError message={saveError} />}
          {hasNextButton && (
            <Button label="Next" isDisabled={isPageUnanswered} onPress={showNextPage} />
          )}
          {!nextPage && <Button label="Save" isDisabled={isPageUnanswered} onPress={submitDraft} />}
          <SupportLink onPress={openSupport} />
        </>
      }
    >
      <CheckInPageContent
        draft={draft}
        localDate={chosenDate ?? today}
        lastSleepHours={lastSleepHours}
        recentCheckIns={recentCheckIns}
        habits={habits}
        recorder={recorder}
        onChange={updateDraft}
        onAnswer={answerAndAdvance}
      />
      {canUpgrade && (
        <Button
          label="Add a full reflection"
          icon="plus"
          variant="plain"
          onPress={() => updateDraft({ kind: 'full', page: 'stressors' })}
        />
      )}
      {canChooseDay && (
        <EarlierDayChoice
          startedDate={draft.startedDate}
          value={earlierDate}
          onChange={setEarlierDate}
        />
      )}
    </Screen>
  );
}
