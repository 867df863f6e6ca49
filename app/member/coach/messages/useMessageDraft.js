import { useRef, useState } from 'react';

import { useServices } from '../../../../src/context/ServicesContext';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';
import { useApiMutation } from '../../../../src/hooks/useApiMutation';

/** Keeps whatever was typed while sentText was pending. */
function removeSentText(text, sentText) {
  return text.startsWith(sentText) ? text.slice(sentText.length).trimStart() : text;
}

/** The unsent text of the viewed member's thread. `mutation` sends it. */
export function useMessageDraft() {
  const { api, crypto } = useServices();
  const { memberId } = useViewedMember();
  const [text, setText] = useState('');
  const messageIdRef = useRef(null);

  function changeText(newText) {
    // A send that timed out may be stored, and a resent id keeps its first text.
    messageIdRef.current = null;
    setText(newText);
  }

  async function sendText() {
    messageIdRef.current ??= crypto.generateId();
    await api.messages.sendMessage({ id: messageIdRef.current, body: text.trim() }, { memberId });
    messageIdRef.current = null;
    setText((currentText) => removeSentText(currentText, text));
  }

  return { text, changeText, mutation: useApiMutation(sendText, { hasInlineError: true }) };
}
