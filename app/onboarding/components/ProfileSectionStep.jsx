import { useEffect, useEffectEvent } from 'react';

import StepIntroduction from './StepIntroduction';
import StepLayout from './StepLayout';
import { useApiMutation } from '../../../src/hooks/useApiMutation';
import { useDraft } from '../../../src/hooks/useDrafts';
import { PROFILE_SECTIONS } from '../profileSections/profileSections';
import { useProfileSectionForm } from '../profileSections/useProfileSectionForm';

export default function ProfileSectionStep({ step, sectionName }) {
  const section = PROFILE_SECTIONS[sectionName];
  const { draft, saveDraft, removeDraft } = useDraft(sectionName);
  const { control, scrollViewRef, submitChanges, subscribe } = useProfileSectionForm(
    section,
    draft,
  );
  const save = useApiMutation(saveChanges, { hasInlineError: true, onSuccess: step.openNextStep });
  const handleValuesChange = useEffectEvent(saveDraft);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => handleValuesChange(values),
      }),
    [subscribe],
  );

  async function saveChanges(changes) {
    await step.saveProgress(changes);
    removeDraft();
  }

  return (
    <StepLayout
      step={step}
      mutation={save}
      onNext={() => submitChanges(save.mutate)}
      scrollViewRef={scrollViewRef}
    >
      <StepIntroduction heading={section.heading} description={section.description} />
      <section.Fields control={control} />
    </StepLayout>
  );
}
