import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import CoachHeader from './components/CoachHeader';
import EmptyThread from './components/EmptyThread';
import MessageComposer from './components/MessageComposer';
import MessageList from './components/MessageList';
import { NO_COACH_MESSAGE } from './noCoachMessage';
import { useMessagesQuery } from './useMessagesQuery';
import { useReadReceipts } from './useReadReceipts';
import Notice from '../../../../src/components/Notice';
import { MAX_FONT_SCALE, SPACE } from '../../../../src/constants/layout';
import { MaxFontScaleContext } from '../../../../src/context/MaxFontScaleContext';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';
import { useHasLargeText } from '../../../../src/hooks/useHasLargeText';
import { useIsKeyboardVisible } from '../../../../src/hooks/useIsKeyboardVisible';

/** The thread, for either role. draft is from useMessageDraft; renderAccessory goes to the composer. */
export default function MessagesSegment({ Layout, draft, renderAccessory }) {
  const { member, isOwner } = useViewedMember();
  const hasLargeText = useHasLargeText();
  const isKeyboardVisible = useIsKeyboardVisible();
  const query = useMessagesQuery();
  useReadReceipts(query.data?.items);

  // The polled response shows a change of coach before the stored account does.
  const { coachId, coachName } = query.data ?? member;
  const hasMessages = query.data?.items.length > 0;
  const header = isOwner && coachId ? <CoachHeader coachName={coachName} /> : null;
  const isHeaderPinned = !hasLargeText && !isKeyboardVisible;
  const Thread = hasMessages ? MessageList : EmptyThread;

  return (
    <Layout query={query}>
      {isHeaderPinned && header && (
        <View style={styles.header}>
          {header}
          <Divider />
        </View>
      )}
      <Thread query={query} header={isHeaderPinned ? null : header} />
      <MaxFontScaleContext value={MAX_FONT_SCALE.fixed}>
        <View style={styles.footer}>
          {coachId && <MessageComposer draft={draft} renderAccessory={renderAccessory} />}
          {!coachId && hasMessages && <Notice message={NO_COACH_MESSAGE} />}
        </View>
      </MaxFontScaleContext>
    </Layout>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.xs, paddingHorizontal: SPACE.lg },
  footer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
});
