import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import Card from '../../../../src/components/Card';
import Icon from '../../../../src/components/Icon';
import ListRow from '../../../../src/components/ListRow';
import Text from '../../../../src/components/Text';
import { RADIUS, SPACE } from '../../../../src/constants/layout';
import { useAccount } from '../../../../src/hooks/useAccount';
import { useColors } from '../../../../src/hooks/useColors';
import { formatCount } from '../../../../src/utils/textFormat';
import { NO_COACH_MESSAGE } from '../../coach/messages/noCoachMessage';
import { openTab } from '../../openTab';

function getSubtitle({ coachId, coachName }, unreadMessageCount) {
  if (unreadMessageCount > 0) return formatCount(unreadMessageCount, 'unread message');
  if (!coachId) return NO_COACH_MESSAGE;
  return coachName ? `Message ${coachName}` : 'Send a message';
}

function UnreadCount({ count }) {
  const backgroundColor = useColors().danger;

  return (
    <View aria-hidden style={[styles.count, { backgroundColor }]}>
      <Text variant="secondary" tone="onFill" isBold isCentered>
        {count}
      </Text>
    </View>
  );
}

export default function CoachCard({ home }) {
  const navigation = useNavigation();
  const account = useAccount();
  const { unreadMessageCount } = home;

  return (
    <Card hasPadding={false}>
      <ListRow
        icon="chatbubbles"
        tone="accent"
        title="Your coach"
        subtitle={getSubtitle(account, unreadMessageCount)}
        onPress={() => openTab(navigation, 'Coach', { segment: 'messages' })}
        trailing={
          <>
            {unreadMessageCount > 0 && <UnreadCount count={unreadMessageCount} />}
            <Icon name="chevron-forward" />
          </>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: SPACE.sm, paddingVertical: 2, borderRadius: RADIUS.pill },
});
