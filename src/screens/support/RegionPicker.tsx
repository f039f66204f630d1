import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { ChoiceRow } from '../../components/List';
import { EmptyState } from '../../components/EmptyState';
import { TextField } from '../../components/TextField';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { searchRegions } from '../../domain/regions';
import { radii, spacing } from '../../theme';

interface Props {
  selectedRegion: string;
  onSelect: (region: string) => void;
}

/** A searchable list of countries, with the selected one first. It fills a `Sheet` or a screen. */
export function RegionPicker({ selectedRegion, onSelect }: Props) {
  const styles = useStyles();
  const { height } = useSafeAreaFrame();
  const [query, setQuery] = useState('');
  const matches = searchRegions(query);
  const regions = [
    ...matches.filter(region => region.code === selectedRegion),
    ...matches.filter(region => region.code !== selectedRegion),
  ];
  return (
    // The height keeps a sheet from resizing as the list is filtered.
    <View style={[styles.picker, { height }]}>
      <TextField
        label="Search countries"
        placeholder="Search countries"
        isLabelHidden
        icon="magnify"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      <FlatList
        role="radiogroup"
        aria-label="Country or region"
        data={regions}
        keyExtractor={region => region.code}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        style={styles.list}
        contentContainerStyle={styles.listContent}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: { code, name } }) => (
          <ChoiceRow
            label={name}
            isSelected={code === selectedRegion}
            onPress={() => onSelect(code)}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon="earth" title="No country matches" message="Try its name in English." />
        }
      />
    </View>
  );
}

function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { flexShrink: 1, gap: spacing.gap },
  list: {
    flexGrow: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  listContent: { paddingHorizontal: spacing.card },
  divider: { height: 1, backgroundColor: colors.border },
}));
