import { View } from 'react-native';

import { Button } from '../../components/Button';
import type { ButtonProps } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/List';
import { createThemedStyles } from '../../contexts/ThemeContext';
import type { Friend, FriendAction, PublicProfile } from '../../hooks/useFriends';
import { PersonMenu } from './PersonMenu';
import { PersonRow } from './PersonRow';
import { useFriendAction } from './useFriendAction';

function describeStreak({ streak }: Friend): string {
  if (streak === null) return 'Streaks show when you both share';
  return streak === 0 ? 'You’re sharing streaks' : `${streak}-day streak`;
}

function FriendCard({ friend }: { friend: Friend }) {
  const styles = useStyles();
  const { pendingAction, runAction } = useFriendAction(friend.id);
  return (
    <Card style={[styles.card, styles.friendCard]}>
      <PersonRow person={friend} status={describeStreak(friend)}>
        <PersonMenu friend={friend} />
      </PersonRow>
      <View style={styles.sharing}>
        <SwitchRow
          label="Share my streak"
          accessibilityLabel={`Share my streak with ${friend.displayName}`}
          isOn={pendingAction ? pendingAction === 'shareStreak' : friend.shareStreak}
          onChange={isOn => runAction(isOn ? 'shareStreak' : 'hideStreak')}
        />
      </View>
    </Card>
  );
}

function IncomingRequestCard({ friend }: { friend: Friend }) {
  const styles = useStyles();
  const { pendingAction, runAction } = useFriendAction(friend.id);
  const buildAnswerProps = (label: string, action: FriendAction): ButtonProps => ({
    label,
    accessibilityLabel: `${label} ${friend.displayName}`,
    isBusy: pendingAction === action,
    onPress: () => runAction(action),
  });
  return (
    <Card variant="panel" style={styles.card}>
      <PersonRow person={friend} status="Would like to be friends">
        <PersonMenu friend={friend} />
      </PersonRow>
      <ButtonRow
        actions={[
          { ...buildAnswerProps('Accept', 'acceptRequest'), variant: 'primary' },
          { ...buildAnswerProps('Decline', 'declineRequest'), variant: 'secondary' },
        ]}
      />
    </Card>
  );
}

interface ActionCardProps {
  person: PublicProfile;
  status?: string;
  action: FriendAction;
  label: string;
  /** Precedes the person's name in the button's accessible name; defaults to `label`. */
  spokenLabel?: string;
}

/** A person with one button. */
export function ActionCard({
  person,
  status,
  action,
  label,
  spokenLabel = label,
}: ActionCardProps) {
  const styles = useStyles();
  const { pendingAction, runAction } = useFriendAction(person.id);
  return (
    <Card style={styles.card}>
      <PersonRow person={person} status={status}>
        <Button
          label={label}
          accessibilityLabel={`${spokenLabel} ${person.displayName}`}
          variant="tonal"
          isCompact
          maxTextScale={1.5}
          isBusy={pendingAction !== null}
          onPress={() => runAction(action)}
        />
      </PersonRow>
    </Card>
  );
}

/** The card that fits the user's relationship with `person`. */
export function PersonCard({ person }: { person: PublicProfile | Friend }) {
  if (!('state' in person)) return <ActionCard person={person} action="sendRequest" label="Add" />;
  switch (person.state) {
    case 'accepted':
      return <FriendCard friend={person} />;
    case 'incoming':
      return <IncomingRequestCard friend={person} />;
    case 'outgoing':
      return (
        <ActionCard
          person={person}
          status="Request sent"
          action="removeFriendship"
          label="Cancel"
          spokenLabel="Cancel request to"
        />
      );
  }
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingVertical: 14 },
  friendCard: { paddingBottom: 2 },
  sharing: { borderTopWidth: 1, borderTopColor: colors.border },
}));
