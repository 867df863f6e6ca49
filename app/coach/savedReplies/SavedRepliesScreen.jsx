import { StyleSheet, View } from 'react-native';

import NoSavedReplies from './NoSavedReplies';
import { useSavedRepliesQuery } from './useSavedRepliesQuery';
import Button from '../../../src/components/Button';
import DeleteButton from '../../../src/components/DeleteButton';
import PagedList from '../../../src/components/PagedList';
import Screen from '../../../src/components/Screen';
import Text from '../../../src/components/Text';
import { SPACE } from '../../../src/constants/layout';
import { useServices } from '../../../src/context/ServicesContext';
import { useIsOnline } from '../../../src/hooks/useDeviceState';

function ReplyRow({ reply }) {
  const { api } = useServices();

  return (
    <View style={styles.row}>
      <Text style={styles.text}>{reply.text}</Text>
      <DeleteButton
        recordName="reply"
        deleteRecord={() => api.savedReplies.deleteReply(reply.id)}
      />
    </View>
  );
}

export default function SavedRepliesScreen({ navigation }) {
  const query = useSavedRepliesQuery();
  const isOnline = useIsOnline();

  return (
    <Screen
      title="Saved replies"
      query={query}
      isScrollable={false}
      footer={
        <Button
          label="Add a reply"
          icon="add"
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('SavedReplyForm')}
        />
      }
    >
      <PagedList
        query={query}
        emptyState={<NoSavedReplies />}
        renderItem={(reply) => <ReplyRow reply={reply} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm, paddingLeft: SPACE.lg },
  text: { flex: 1, paddingVertical: SPACE.xs },
});
