import { useNavigation } from '@react-navigation/native';

import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { useScreenSize } from '../hooks/useScreenSize';
import { Button } from './Button';
import { IconButton } from './IconButton';

/** The header control that opens Support. Its label is shown only where there is room. */
export function SupportButton({ hasLabel = false }: { hasLabel?: boolean }) {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const { isNarrow } = useScreenSize();
  const styles = useStyles();
  const openSupport = () => navigation.navigate('Support');
  if (!hasLabel || isLargeText || isNarrow) {
    return <IconButton icon="lifebuoy" accessibilityLabel="Support" onPress={openSupport} />;
  }
  return (
    <Button
      label="Support"
      icon="lifebuoy"
      variant="secondary"
      isCompact
      onPress={openSupport}
      style={styles.outline}
    />
  );
}

export function SupportLink({ onPress }: { onPress: () => void }) {
  return (
    <Button
      label="I'd like support options"
      icon="lifebuoy"
      variant="plain"
      maxTextScale={1.3}
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outline: { borderWidth: 1, borderColor: colors.border, paddingHorizontal: 14 },
}));
