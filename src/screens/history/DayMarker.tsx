import { IconTile } from '../../components/IconTile';
import { MoodFace } from '../../components/MoodFace';
import type { JournalDay } from '../../domain/journalDays';

/** The day's mood, or an icon for a check-in without one or a day with only notes. */
export function DayMarker({ day: { checkIn }, size }: { day: JournalDay; size: number }) {
  if (checkIn?.mood) return <MoodFace level={checkIn.mood} size={size} />;
  return <IconTile icon={checkIn ? 'check' : 'note-text-outline'} size={size} />;
}
