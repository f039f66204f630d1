import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineMessage';
import { LeaveDialog } from '../../components/LeaveDialog';
import { Screen } from '../../components/Screen';
import { SupportLink } from '../../components/SupportControls';
import { hasAllAnswers } from '../../domain/checkInDraft';
import type { Habit } from '../../domain/records';
import type { LoadedCheckIn } from '../../hooks/useOpenedCheckIn';
import { useToday } from '../../hooks/useToday';
import { CheckInButtons } from './CheckInButtons';
import { CheckInHeader } from './CheckInHeader';
import { CheckInPageContent } from './CheckInPageContent';
import { DoubleTapGuard } from './DoubleTapGuard';
import { EarlierDayChoice } from './EarlierDayChoice';
import { useCheckInFlow } from './useCheckInFlow';
import { useLastSleepHours } from './useLastSleepHours';

interface Props {
  openedCheckIn: LoadedCheckIn;
  habits: Habit[];
}

export function CheckInFlow({ openedCheckIn, habits }: Props) {
  const navigation = useNavigation();
  const today = useToday();
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);
  const flow = useCheckInFlow(openedCheckIn, habits, () => setIsConfirmingLeave(true));
  const { draft, chosenDate, updateDraft } = flow;
  const lastSleepHours = useLastSleepHours(draft.localDate ?? today);
  const sleepHours = draft.sleepHours ?? lastSleepHours;

  const isFirstPage = flow.pageNumber === 1;
  const isLastPage = flow.pageNumber === flow.pageCount;
  const isEditing = draft.openedVersion !== null;
  const canUpgrade =
    draft.kind === 'quick' && hasAllAnswers(draft) && (isLastPage || (isEditing && isFirstPage));
  const canChooseDay =
    draft.localDate === null && draft.startedDate < today && (isFirstPage || isLastPage);

  function openSupport(): void {
    updateDraft({ supportRequested: true });
    navigation.navigate('Support', { isDuringCheckIn: true });
  }

  return (
    <Screen
      scrollKey={draft.page}
      header={
        <CheckInHeader
          pageNumber={flow.pageNumber}
          pageCount={flow.pageCount}
          onBack={flow.showPreviousPage}
          onClose={flow.closeFlow}
        />
      }
      footer={
        <>
          {flow.saveError && <InlineError message={flow.saveError} />}
          <CheckInButtons
            key={draft.page}
            draft={draft}
            isLastPage={isLastPage}
            onNext={() => flow.showNextPage(draft.page === 'sleepHours' ? { sleepHours } : {})}
            onSave={flow.saveCheckIn}
          />
          <SupportLink onPress={openSupport} />
        </>
      }
    >
      <DoubleTapGuard fillsHeight>
        {canChooseDay && (
          <EarlierDayChoice
            startedDate={draft.startedDate}
            value={chosenDate}
            onChange={flow.setEarlierDate}
          />
        )}
        <CheckInPageContent
          draft={draft}
          localDate={chosenDate ?? today}
          sleepHours={sleepHours}
          habits={habits}
          recorder={flow.recorder}
          onChange={updateDraft}
          onAnswer={flow.showNextPage}
        />
        {canUpgrade && (
          <Button
            label="Add a full reflection"
            icon="plus"
            variant="plain"
            maxTextScale={1.4}
            onPress={() => updateDraft({ kind: 'full', page: 'stressors' })}
          />
        )}
      </DoubleTapGuard>
      <LeaveDialog
        isVisible={isConfirmingLeave}
        onLeave={flow.leaveFlow}
        onClose={() => setIsConfirmingLeave(false)}
      />
    </Screen>
  );
}
