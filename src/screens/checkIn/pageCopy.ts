import type { IconName } from '../../components/Icon';
import type { AreaId } from '../../domain/areas';
import type { CheckInPage } from '../../domain/checkInDraft';

interface PageCopy {
  question: string;
  /** Replaces `question` for a day before today. */
  pastQuestion?: string;
  hint?: string;
  /** The artwork: an area's icon and colour, or an icon in the accent colour. */
  artwork: { area: AreaId } | { icon: IconName };
}

export const PAGE_COPY: Record<CheckInPage, PageCopy> = {
  mood: {
    question: 'How is your mood today?',
    pastQuestion: 'How was your mood?',
    artwork: { area: 'mood' },
  },
  sleepHours: {
    question: 'How long did you sleep?',
    hint: 'Last night. A rough guess is fine.',
    artwork: { area: 'sleep' },
  },
  sleepQuality: { question: 'How well did you sleep?', artwork: { area: 'sleep' } },
  energyBalance: {
    question: 'How is your energy?',
    pastQuestion: 'How was your energy?',
    artwork: { area: 'energyBalance' },
  },
  calm: {
    question: 'How calm do you feel?',
    pastQuestion: 'How calm did you feel?',
    artwork: { area: 'calm' },
  },
  focus: {
    question: 'How is your focus?',
    pastQuestion: 'How was your focus?',
    artwork: { area: 'focus' },
  },
  connection: {
    question: 'How close to others do you feel?',
    pastQuestion: 'How close to others did you feel?',
    artwork: { area: 'connection' },
  },
  positiveMoment: {
    question: 'Was there a good moment today?',
    pastQuestion: 'Was there a good moment?',
    hint: 'Small ones count.',
    artwork: { area: 'positiveMoments' },
  },
  stressors: {
    question: 'What’s on your mind?',
    pastQuestion: 'What was on your mind?',
    hint: 'Choose any, or none.',
    artwork: { icon: 'thought-bubble-outline' },
  },
  habits: {
    question: 'What happened today?',
    pastQuestion: 'What happened that day?',
    hint: 'Tick the habits that apply.',
    artwork: { icon: 'sprout' },
  },
  note: {
    question: 'Anything to add?',
    hint: 'In your own words, only for you.',
    artwork: { icon: 'feather' },
  },
};
