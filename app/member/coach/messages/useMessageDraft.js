import { useRef } from 'react';
import { useForm } from 'react-hook-form';

import { useServices } from '../../../../src/context/ServicesContext';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';
import { useApiMutation } from '../../../../src/hooks/useApiMutation';

/** Keeps whatever was typed while sentText was pending. */
function removeSentText(text, sentText) {
  return text.startsWith(sentText) ? text.slice(sentText.length).trimStart() : text;
}

/**
 * The unsent text of the viewed member's thread, which `mutation` sends. It is the field `text` of
 * `control`, so that typing renders only the component that watches it.
 */
export function useMessageDraft() {
  const { api, crypto } = useServices();
  const { memberId } = useViewedMember();
  const { control, formState, getValues, setValue } = useForm({ defaultValues: { text: '' } });
  const messageIdRef = useRef(null);

  function changeText(text) {
    // A send that timed out may be stored, and a resent id keeps its first text.
    messageIdRef.current = null;
    setValue('text', text, { shouldDirty: true });
  }

  async function sendText() {
    const text = getValues('text');
    messageIdRef.current ??= crypto.generateId();
    await api.messages.sendMessage({ id: messageIdRef.current, body: text.trim() }, { memberId });
    changeText(removeSentText(getValues('text'), text));
  }

  const mutation = useApiMutation(sendText, { hasInlineError: true });
  return { control, isDirty: formState.isDirty, changeText, mutation };
}
