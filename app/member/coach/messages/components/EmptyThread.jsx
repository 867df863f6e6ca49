import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';

import Button from '../../../../../src/components/Button';
import EmptyState from '../../../../../src/components/EmptyState';
import QueryContent from '../../../../../src/components/QueryContent';
import { SPACE } from '../../../../../src/constants/layout';
import { useViewedMember } from '../../../../../src/context/ViewedMemberContext';
import { openTab } from '../../../openTab';
import { NO_COACH_MESSAGE } from '../noCoachMessage';

function NoCoach() {
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="chatbubbles"
      tone="accent"
      title={NO_COACH_MESSAGE}
      message="Until then, you can follow a programme and work through your recommendations."
    >
      <Button
        label="See programmes"
        variant="secondary"
        onPress={() => openTab(navigation, 'Coach', { segment: 'programmes' })}
      />
    </EmptyState>
  );
}

function NoMessages() {
  const { isOwner } = useViewedMember();
  const message = isOwner
    ? 'Say hello, or tell your coach what you would like to work on.'
    : 'Send a welcome to start the conversation.';

  return <EmptyState icon="chatbubbles" tone="accent" title="No messages yet" message={message} />;
}

/** Stands in for MessageList while query has no messages, also when it is loading or has failed. */
export default function EmptyThread({ query, header }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {header}
      <QueryContent query={query}>
        {({ coachId }) => (coachId ? <NoMessages /> : <NoCoach />)}
      </QueryContent>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
