import MemberScreen from '../../../src/components/MemberScreen';
import { useDiscardConfirmation } from '../../../src/hooks/useDiscardConfirmation';
import MessagesSegment from '../../member/coach/messages/MessagesSegment';
import { useMessageDraft } from '../../member/coach/messages/useMessageDraft';
import SavedReplyPicker from '../savedReplies/SavedReplyPicker';

function ThreadLayout(props) {
  return <MemberScreen title="Messages" isScrollable={false} {...props} />;
}

export default function MemberThreadScreen() {
  const draft = useMessageDraft();
  useDiscardConfirmation(draft.isDirty);

  return (
    <MessagesSegment
      Layout={ThreadLayout}
      draft={draft}
      renderAccessory={({ insertText }) => <SavedReplyPicker onSelect={insertText} />}
    />
  );
}
