import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { ListGroup, ListRow, SwitchRow } from '../../components/List';
import { SectionHeader } from '../../components/SectionHeader';
import { showErrorToast } from '../../components/showErrorToast';
import { showToast } from '../../components/Toast';
import { usePlatform } from '../../contexts/PlatformContext';
import { useAuth, useUser } from '../../hooks/useAuth';
import { spacing } from '../../theme';

export function FriendSettings() {
  const navigation = useNavigation();
  const { clipboard } = usePlatform();
  const { displayName, tag, isFindable } = useUser();
  const { updateProfile } = useAuth();
  const findableUpdate = useMutation({
    mutationFn: (isOn: boolean) => updateProfile({ isFindable: isOn }),
    onError: showErrorToast,
  });
  const taggedName = `${displayName}#${tag}`;
  return (
    <View style={styles.section}>
      <SectionHeader title="How friends find you" />
      <ListGroup>
        <ListRow
          icon="pound"
          label={taggedName}
          description={
            isFindable ? 'Share it with someone you know.' : 'You’re hidden from search.'
          }
          trailing={
            <IconButton
              icon="content-copy"
              variant="plain"
              accessibilityLabel="Copy my name and tag"
              onPress={() => {
                clipboard.setText(taggedName);
                showToast('Name and tag copied');
              }}
            />
          }
        />
        <SwitchRow
          icon="account-search-outline"
          label="Let friends find me by this name"
          isOn={findableUpdate.isPending ? findableUpdate.variables : isFindable}
          onChange={findableUpdate.mutate}
        />
        <ListRow
          icon="account-cancel-outline"
          label="Blocked people"
          onPress={() => navigation.navigate('BlockedPeople')}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.gap },
});
