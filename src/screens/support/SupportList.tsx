import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { InlineMessage } from '../../components/InlineMessage';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/ThemeContext';
import { getRegionName } from '../../domain/regions';
import { selectRegionSupport } from '../../domain/support';
import type { SupportDirectory, SupportResource } from '../../domain/support';
import { spacing } from '../../theme';
import { SupportActionButton } from './SupportActionButton';

interface Props {
  directory: SupportDirectory;
  region: string;
  onChangeRegion: () => void;
}

export function SupportList({ directory, region, onChangeRegion }: Props) {
  const support = selectRegionSupport(directory, region);
  const hasLocalResources = support.localResources.length > 0;
  // Moves the sheet's bottom padding into the content, so that cards scroll to the screen's edge.
  const bottomPadding = useSafeAreaInsets().bottom + spacing.gap;
  return (
    <ScrollView
      style={{ marginBottom: -bottomPadding }}
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
    >
      <EmergencyNotice emergencyNumber={support.emergencyNumber} />
      <SectionHeader
        title={getRegionName(region)}
        action={{ label: 'Change', accessibilityLabel: 'Change region', onPress: onChangeRegion }}
      />
      {support.localResources.map(renderResource)}
      {hasLocalResources && (
        <InlineMessage message="Most numbers only work inside their own country." />
      )}
      {support.internationalResources.length > 0 &&
        (hasLocalResources ? (
          <SectionHeader title="More places to look" />
        ) : (
          <InlineMessage message="We don’t list local helplines here yet. These directories can help you find one." />
        ))}
      {support.internationalResources.map(renderResource)}
    </ScrollView>
  );
}

function EmergencyNotice({ emergencyNumber }: { emergencyNumber: string | null }) {
  const { colors, isLargeText } = useTheme();
  const contact = emergencyNumber ? 'emergency services' : 'your local emergency number';
  return (
    <Card variant="notice" style={styles.notice}>
      <View style={styles.noticeRow}>
        {!isLargeText && <Icon name="alert-circle-outline" size={22} color={colors.noticeText} />}
        <Text variant="label" color="noticeText" maxScale={1.5} style={styles.noticeText}>
          If you or someone else is in immediate danger, call {contact} now.
        </Text>
      </View>
      {emergencyNumber !== null && (
        <SupportActionButton
          variant="notice"
          providerName="emergency services"
          action={{ actionType: 'call', actionValue: emergencyNumber }}
        />
      )}
    </Card>
  );
}

function renderResource(resource: SupportResource) {
  return (
    <Card key={resource.id}>
      <View style={styles.resourceTexts}>
        <Text variant="subheading">{resource.name}</Text>
        <Text variant="caption" color="textSecondary">
          {resource.description}
        </Text>
      </View>
      <SupportActionButton variant="tonal" providerName={resource.name} action={resource} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap },
  notice: { padding: 14 },
  noticeRow: { flexDirection: 'row', gap: 10 },
  noticeText: { flex: 1 },
  resourceTexts: { gap: 2 },
});
