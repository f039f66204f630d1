import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Halo } from '../../components/Halo';
import { Icon } from '../../components/Icon';
import { MoodFace } from '../../components/MoodFace';
import { useTheme } from '../../contexts/ThemeContext';
import type { CheckInDraft } from '../../domain/checkInDraft';
import { areaIcons } from '../../theme';
import { PAGE_COPY } from './pageCopy';

const MIN_SIZE = 56;
const MAX_SIZE = 190;
const MARGIN = 16;

/** Fills the space that the question leaves free, and disappears where there is too little. */
export function QuestionArtwork({ draft }: { draft: CheckInDraft }) {
  const { areaColors, colors } = useTheme();
  const [freeHeight, setFreeHeight] = useState(0);
  const size = Math.min(MAX_SIZE, freeHeight - MARGIN);
  const { artwork } = PAGE_COPY[draft.page];
  const { icon, color, tintSource } =
    'area' in artwork
      ? { icon: areaIcons[artwork.area], ...areaColors[artwork.area] }
      : { icon: artwork.icon, color: colors.accent, tintSource: colors.accent };
  return (
    <View style={styles.space} onLayout={event => setFreeHeight(event.nativeEvent.layout.height)}>
      {size >= MIN_SIZE && (
        <View style={styles.overlay}>
          <Halo size={size} color={tintSource}>
            {draft.page === 'mood' && draft.mood ? (
              <MoodFace level={draft.mood} size={size / 2} />
            ) : (
              <Icon name={icon} size={size * 0.4} color={color} />
            )}
          </Halo>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flexGrow: 1 },
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
