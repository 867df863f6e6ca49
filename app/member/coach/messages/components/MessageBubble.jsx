import { StyleSheet, View } from 'react-native';

import Text from '../../../../../src/components/Text';
import { RADIUS, SPACE } from '../../../../../src/constants/layout';
import { useColors } from '../../../../../src/hooks/useColors';
import { formatTime } from '../../../../../src/utils/dateFormat';

const FORMER_COACH_LABEL = 'Previous coach';

function getSenderLabel({ senderId, memberId }, coachId) {
  if (senderId === memberId) return 'Member';
  return senderId === coachId ? 'Coach' : FORMER_COACH_LABEL;
}

export default function MessageBubble({ message, isOwn, coachId }) {
  const colors = useColors();
  const senderLabel = isOwn ? 'You' : getSenderLabel(message, coachId);
  const time = formatTime(message.sentAt);
  const receipt = message.readAt ? 'Read' : 'Sent';
  const caption = isOwn ? `${time} · ${receipt}` : time;
  const tone = isOwn ? 'onFill' : undefined;
  const sideStyle = isOwn
    ? [styles.own, { backgroundColor: colors.accent }]
    : [styles.other, { backgroundColor: colors.card, borderColor: colors.divider }];

  return (
    <View
      accessible
      role="group"
      aria-label={`${senderLabel}: ${message.body}, ${caption}`}
      style={[styles.bubble, sideStyle]}
    >
      {senderLabel === FORMER_COACH_LABEL && (
        <Text variant="caption" tone="accent" isBold>
          {senderLabel}
        </Text>
      )}
      <Text selectable tone={tone}>
        {message.body}
      </Text>
      <Text variant="caption" tone={tone}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    gap: 2,
    marginVertical: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: SPACE.xs },
  other: { alignSelf: 'flex-start', borderBottomLeftRadius: SPACE.xs, borderWidth: 1 },
});
