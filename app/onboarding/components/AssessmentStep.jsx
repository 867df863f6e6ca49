import { useRef } from 'react';

import StepIntroduction from './StepIntroduction';
import StepLayout from './StepLayout';
import { useApiMutation } from '../../../src/hooks/useApiMutation';
import AnswerCount from '../assessments/AnswerCount';
import { ASSESSMENT_DETAILS } from '../assessments/assessmentDetails';
import QuestionList from '../assessments/QuestionList';
import { useQuestionnaire } from '../assessments/useQuestionnaire';

export default function AssessmentStep({ step, kind }) {
  const { heading, description } = ASSESSMENT_DETAILS[kind];
  const scrollViewRef = useRef(null);
  const questionnaire = useQuestionnaire(kind, scrollViewRef);
  const save = useApiMutation(saveStep, { hasInlineError: true, onSuccess: step.openNextStep });

  async function saveStep() {
    if (questionnaire.hasUnsentAnswers) {
      await questionnaire.saveAnswers();
    }
    await step.saveProgress();
  }

  return (
    <StepLayout
      step={step}
      mutation={save}
      isNextDisabled={!questionnaire.isLoaded}
      onNext={() => questionnaire.submitAnswers(save.mutate)}
      footerNote={<AnswerCount questionnaire={questionnaire} />}
      query={questionnaire.query}
      scrollViewRef={scrollViewRef}
    >
      <StepIntroduction heading={heading} description={description} />
      <QuestionList questionnaire={questionnaire} />
    </StepLayout>
  );
}
