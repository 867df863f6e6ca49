import Screen from '../../../../src/components/Screen';
import SubmitButton from '../../../../src/components/SubmitButton';
import { useServices } from '../../../../src/context/ServicesContext';
import { useApiMutation } from '../../../../src/hooks/useApiMutation';
import { useDiscardConfirmation } from '../../../../src/hooks/useDiscardConfirmation';
import { PROFILE_SECTIONS } from '../../../onboarding/profileSections/profileSections';
import { useProfileSectionForm } from '../../../onboarding/profileSections/useProfileSectionForm';

/** Route params: sectionName, a key of PROFILE_SECTIONS. */
export default function ProfileSectionScreen({ route }) {
  const section = PROFILE_SECTIONS[route.params.sectionName];
  const { session } = useServices();
  const { control, isDirty, scrollViewRef, submitChanges } = useProfileSectionForm(section);
  const closeScreen = useDiscardConfirmation(isDirty);
  const save = useApiMutation(session.updateProfile, {
    hasInlineError: true,
    successMessage: 'Profile saved',
    onSuccess: () => closeScreen(),
  });

  return (
    <Screen
      title={section.title}
      scrollViewRef={scrollViewRef}
      footer={<SubmitButton mutation={save} onPress={() => submitChanges(save.mutate)} />}
    >
      <section.Fields control={control} />
    </Screen>
  );
}
