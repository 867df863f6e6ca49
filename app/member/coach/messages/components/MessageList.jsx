import { useEffect, useRef } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import MessageBubble from './MessageBubble';
import Text from '../../../../../src/components/Text';
import { SPACE } from '../../../../../src/constants/layout';
import { useAccount } from '../../../../../src/hooks/useAccount';
import { useColors } from '../../../../../src/hooks/useColors';
import { useTodayDate } from '../../../../../src/hooks/useDeviceState';
import { formatDay, toDeviceDate } from '../../../../../src/utils/dateFormat';

// A received message scrolls into view only when the newest one is already on screen.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

/** The list is inverted: index 0, the newest message, is at the bottom, and header at the top. */
export default function MessageList({ query, header }) {
  const account = useAccount();
  const colors = useColors();
  const todayDate = useTodayDate();
  const listRef = useRef(null);
  const { items: messages, coachId } = query.data;
  const { id: newestId, senderId: newestSenderId } = messages[0];

  useEffect(() => {
    if (newestSenderId === account.id) {
      listRef.current.scrollToOffset({ offset: 0 });
    }
  }, [account.id, newestId, newestSenderId]);

  function renderMessage({ item: message, index }) {
    const date = toDeviceDate(message.sentAt);
    const olderMessage = messages[index + 1];
    const isFirstOfDay = !olderMessage || toDeviceDate(olderMessage.sentAt) !== date;
    return (
      <View>
        {isFirstOfDay && (
          <Text variant="secondary" role="heading" isCentered style={styles.daySeparator}>
            {formatDay(date, todayDate)}
          </Text>
        )}
        <MessageBubble
          message={message}
          isOwn={message.senderId === account.id}
          coachId={coachId}
        />
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      renderItem={renderMessage}
      onEndReached={query.fetchNextPage}
      ListFooterComponent={
        <View>
          {header}
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label="Loading older messages" color={colors.primary} />
          )}
        </View>
      }
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  daySeparator: { paddingVertical: SPACE.sm },
});
