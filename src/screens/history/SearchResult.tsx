import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Text as NativeText } from 'react-native';

import { Badge } from '../../components/Badge';
import type { IconName } from '../../components/Icon';
import { createThemedStyles } from '../../contexts/ThemeContext';
import type { SearchEntry } from '../../domain/journalSearch';
import { createExcerpt, highlightTerms } from '../../domain/searchExcerpt';
import { fonts } from '../../theme';
import { EntryCard } from './EntryCard';

const SOURCE_BADGES: Record<SearchEntry['source'], { label: string; icon: IconName }> = {
  note: { label: 'Note', icon: 'note-text-outline' },
  checkInNote: { label: 'Reflection', icon: 'thought-bubble-outline' },
  positiveMoment: { label: 'Good moment', icon: 'creation' },
};

function HighlightedText({ text, terms }: { text: string; terms: string[] }) {
  const styles = useStyles();
  return highlightTerms(text, terms).map((segment, index) =>
    segment.isMatch ? (
      <NativeText key={index} style={styles.match}>
        {segment.text}
      </NativeText>
    ) : (
      segment.text
    ),
  );
}

interface Props {
  entry: SearchEntry;
  terms: string[];
}

export const SearchResult = memo(function SearchResult({ entry, terms }: Props) {
  const navigation = useNavigation();
  const { id, source, date, title, text } = entry;

  function openEntry(): void {
    if (source === 'note') navigation.navigate('NoteEditor', { noteId: id });
    else navigation.navigate('DayDetail', { localDate: date });
  }

  return (
    <EntryCard
      date={date}
      badge={<Badge {...SOURCE_BADGES[source]} />}
      title={title && <HighlightedText text={createExcerpt(title, terms)} terms={terms} />}
      onPress={openEntry}
    >
      <HighlightedText text={createExcerpt(text, terms)} terms={terms} />
    </EntryCard>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  match: { fontFamily: fonts.bold, color: colors.accentText, backgroundColor: colors.panel },
}));
