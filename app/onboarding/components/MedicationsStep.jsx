import StepIntroduction from './StepIntroduction';
import StepLayout from './StepLayout';
import { useApiMutation } from '../../../src/hooks/useApiMutation';
import { useIsKeyboardVisible } from '../../../src/hooks/useIsKeyboardVisible';
import MedicationEditor from '../medications/MedicationEditor';
import { useMedicationsQuery } from '../medications/useMedicationsQuery';

export default function MedicationsStep({ step }) {
  const query = useMedicationsQuery();
  const isKeyboardVisible = useIsKeyboardVisible();
  const save = useApiMutation(step.saveProgress, {
    hasInlineError: true,
    onSuccess: step.openNextStep,
  });
  // On a small phone the introduction would push the search results behind the keyboard.
  const introduction = !isKeyboardVisible && (
    <StepIntroduction
      heading="Do you take any medications?"
      description="Add any that you take regularly. If there are none, choose Next."
    />
  );

  return (
    <StepLayout step={step} mutation={save} onNext={save.mutate} query={query} isScrollable={false}>
      <MedicationEditor query={query} introduction={introduction} />
    </StepLayout>
  );
}
