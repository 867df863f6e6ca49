import { useEffect } from 'react';

import { getRecipientRole } from '../../../../domain/messages';
import { useServices } from '../../../../src/context/ServicesContext';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';
import { useAccount } from '../../../../src/hooks/useAccount';
import { useIsOnline, useIsScreenVisible } from '../../../../src/hooks/useDeviceState';

// The next poll replaces `messages`, which sends the receipt again.
function ignoreReceiptError() {}

/** While the screen is visible, marks the received ones among messages (newest first) as read. */
export function useReadReceipts(messages) {
  const { api, cacheStore } = useServices();
  const { role } = useAccount();
  const { memberId } = useViewedMember();
  const isOnline = useIsOnline();
  const isScreenVisible = useIsScreenVisible();

  useEffect(() => {
    const newestUnread = messages?.find(
      (message) => !message.readAt && getRecipientRole(message) === role,
    );
    if (newestUnread && isOnline && isScreenVisible) {
      api.messages
        .markMessagesRead(newestUnread.id, { memberId })
        .then(cacheStore.getState().invalidateEntries)
        .catch(ignoreReceiptError);
    }
  }, [api, cacheStore, isOnline, isScreenVisible, memberId, messages, role]);
}
