import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import NoSavedReplies from './NoSavedReplies';
import { useSavedRepliesQuery } from './useSavedRepliesQuery';
import Button from '../../../src/components/Button';
import Card from '../../../src/components/Card';
import Dialog from '../../../src/components/Dialog';
import IconButton from '../../../src/components/IconButton';
import QueryContent from '../../../src/components/QueryContent';
import Text from '../../../src/components/Text';
import { useIsOnline } from '../../../src/hooks/useDeviceState';

function ReplyChoices({ query, onSelect }) {
  const { items, nextCursor } = query.data;

  return (
    <>
      {items.length === 0 && <NoSavedReplies />}
      {items.map(({ id, text }) => (
        <Card key={id} onPress={() => onSelect(text)}>
          <Text numberOfLines={3}>{text}</Text>
        </Card>
      ))}
      {nextCursor && (
        <Button
          label="Show more"
          variant="text"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}

/** A button that opens the coach's saved replies. onSelect receives the text of the chosen one. */
export default function SavedReplyPicker({ onSelect }) {
  const navigation = useNavigation();
  const query = useSavedRepliesQuery();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);

  function selectReply(text) {
    closeDialog();
    onSelect(text);
  }

  function openForm() {
    closeDialog();
    navigation.navigate('SavedReplyForm');
  }

  return (
    <>
      <IconButton
        icon="bookmarks-outline"
        label="Saved replies"
        tone="accent"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title="Saved replies" onDismiss={closeDialog}>
          <QueryContent query={query} skeletonCardCount={1}>
            {() => <ReplyChoices query={query} onSelect={selectReply} />}
          </QueryContent>
          <Button
            label="Add a reply"
            icon="add"
            variant="secondary"
            isDisabled={!isOnline}
            onPress={openForm}
          />
          <Button label="Close" variant="text" onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
