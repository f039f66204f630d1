import { Children, Fragment, isValidElement } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { spacing } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A card of rows with a divider between each two. */
export function ListGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface RowContentProps {
  label: string;
  description?: string;
  value?: string;
  /** Left out at large text sizes, where the words need its width. */
  icon?: IconName;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

function RowContent({ label, description, value, icon, leading, isDestructive }: RowContentProps) {
  const { colors, isLargeText } = useTheme();
  const styles = useStyles();
  return (
    <>
      {leading ??
        (icon && !isLargeText && (
          <IconTile icon={icon} color={isDestructive ? colors.error : undefined} />
        ))}
      <View style={styles.texts}>
        <View style={styles.labelLine}>
          <Text variant="label" color={isDestructive ? 'error' : 'text'} style={styles.shrinking}>
            {label}
          </Text>
          {value ? (
            <Text variant="caption" color="textSecondary" style={styles.shrinking}>
              {value}
            </Text>
          ) : null}
        </View>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
    </>
  );
}

function getRowName({ label, value, description }: RowContentProps): string {
  return [label, value, description].filter(Boolean).join(', ');
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  hasChevron?: boolean;
  /** A control at the row's end; only for a row without `onPress`. */
  trailing?: ReactNode;
}

export function ListRow({ onPress, hasChevron = true, trailing, ...content }: ListRowProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  if (!onPress) {
    return (
      <View accessible={!trailing} style={styles.row}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable aria-label={getRowName(content)} onPress={() => onPress()} style={styles.row}>
      <RowContent {...content} />
      {hasChevron && <Icon name="chevron-right" size={22} color={colors.textTertiary} />}
    </Touchable>
  );
}

interface ChoiceRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function ChoiceRow({ isSelected, onPress, role = 'radio', ...content }: ChoiceRowProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={getRowName(content)}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowContent {...content} />
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={26}
        color={isSelected ? colors.accent : colors.inputBorder}
      />
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
  /** Replaces `label` as the switch's accessible name. */
  accessibilityLabel?: string;
}

export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  accessibilityLabel,
  ...content
}: SwitchRowProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <RowContent {...content} />
      <Switch
        // The native Switch ignores `aria-label`.
        accessibilityLabel={accessibilityLabel ?? content.label}
        value={isOn}
        onValueChange={onChange}
        disabled={isDisabled}
        thumbColor={colors.switchThumb}
        trackColor={{ true: colors.accent, false: colors.inputBorder }}
        hitSlop={12}
        testID="switch"
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { paddingVertical: 2, gap: 0 },
  divider: { height: 1, backgroundColor: colors.border },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 1 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.tight,
  },
  shrinking: { flexShrink: 1 },
}));
