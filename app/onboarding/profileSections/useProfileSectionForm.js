import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useAccount } from '../../../src/hooks/useAccount';

const CHOICE_FIELD_NAMES = ['sex', 'smoker', 'goals'];

/** The form of one of PROFILE_SECTIONS. draftValues take precedence over the account's values. */
export function useProfileSectionForm(section, draftValues) {
  const account = useAccount();
  const scrollViewRef = useRef(null);
  const { control, formState, handleSubmit, subscribe } = useForm({
    defaultValues: { ...section.toFormValues(account), ...draftValues },
  });

  // An invalid text field takes the focus, which scrolls it into view. A choice cannot, so each
  // required choice stands near the top of its form.
  function revealChoiceErrors(errors) {
    if (Object.keys(errors).every((name) => CHOICE_FIELD_NAMES.includes(name))) {
      Keyboard.dismiss();
      scrollViewRef.current.scrollTo({ y: 0 });
    }
  }

  /** Calls onValid with the profile changes, or shows the fields' errors. */
  function submitChanges(onValid) {
    return handleSubmit(
      (formValues) => onValid(section.toChanges(formValues)),
      revealChoiceErrors,
    )();
  }

  return { control, isDirty: formState.isDirty, scrollViewRef, submitChanges, subscribe };
}
