import { Animated, StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import type { CheckInDraft } from '../../domain/checkInDraft';
import type { LocalDate } from '../../domain/localDate';
import type { Habit } from '../../domain/records';
import { useAnimatedTarget } from '../../hooks/useAnimatedTarget';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import type { VoiceRecorder } from '../../hooks/useVoiceRecorder';
import { spacing } from '../../theme';
import { HabitAnswers } from './HabitAnswers';
import { NoteAnswer } from './NoteAnswer';
import { PAGE_COPY } from './pageCopy';
import { PositiveMomentAnswer } from './PositiveMomentAnswer';
import { QuestionArtwork } from './QuestionArtwork';
import { ScaleAnswers } from './ScaleAnswers';
import { SleepHoursAnswer } from './SleepHoursAnswer';
import { StressorAnswers } from './StressorAnswers';

interface Props {
  draft: CheckInDraft;
  localDate: LocalDate;
  /** The draft's answer, or the value to suggest. */
  sleepHours: number;
  habits: Habit[];
  recorder: VoiceRecorder;
  onChange: (changes: Partial<CheckInDraft>) => void;
  /** Applies the changes and moves to the next page. */
  onAnswer: (changes: Partial<CheckInDraft>) => void;
}

function PageAnswers(props: Props) {
  const { draft, onChange, onAnswer } = props;
  const { page } = draft;
  switch (page) {
    case 'sleepHours':
      return (
        <SleepHoursAnswer
          hours={props.sleepHours}
          onChange={sleepHours => onChange({ sleepHours })}
        />
      );
    case 'positiveMoment':
      return <PositiveMomentAnswer draft={draft} localDate={props.localDate} onChange={onChange} />;
    case 'stressors':
      return <StressorAnswers draft={draft} localDate={props.localDate} onChange={onChange} />;
    case 'habits':
      return (
        <HabitAnswers
          habits={props.habits}
          localDate={props.localDate}
          habitTicks={draft.habitTicks}
          onChange={habitTicks => onChange({ habitTicks })}
        />
      );
    case 'note':
      return <NoteAnswer draft={draft} recorder={props.recorder} onChange={onChange} />;
    default:
      return (
        <ScaleAnswers
          field={page}
          value={draft[page]}
          isEditing={draft.openedVersion !== null}
          onSelect={level => onAnswer({ [page]: level })}
        />
      );
  }
}

/** The artwork, question and answer controls of the draft's current page. */
export function CheckInPageContent(props: Props) {
  const { draft, localDate } = props;
  const isPastDay = localDate < useToday();
  const { formatDate } = useFormatter();
  const copy = PAGE_COPY[draft.page];
  const question = (isPastDay && copy.pastQuestion) || copy.question;
  const hint = isPastDay ? formatDate(localDate, 'long') : copy.hint;
  const progress = useAnimatedTarget(1, 0);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [10, 0] });
  useAnnouncement(question);
  return (
    <Animated.View style={[styles.page, { opacity: progress, transform: [{ translateY }] }]}>
      <QuestionArtwork draft={draft} />
      <View style={styles.texts}>
        <Text variant="title" role="heading" isCentered style={styles.question}>
          {question}
        </Text>
        {hint && (
          <Text color="textSecondary" isCentered maxScale={1.5}>
            {hint}
          </Text>
        )}
      </View>
      <PageAnswers {...props} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: spacing.tight },
  texts: { gap: 4, paddingBottom: spacing.gap },
  // Breaks a long question near its middle instead of before its last word.
  question: { alignSelf: 'center', width: '100%', maxWidth: 330 },
});
