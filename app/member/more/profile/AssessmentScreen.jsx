import { useRef } from 'react';

import Notice from '../../../../src/components/Notice';
import Screen from '../../../../src/components/Screen';
import SubmitButton from '../../../../src/components/SubmitButton';
import { useApiMutation } from '../../../../src/hooks/useApiMutation';
import { useAreDraftsLoaded } from '../../../../src/hooks/useDrafts';
import AnswerCount from '../../../onboarding/assessments/AnswerCount';
import { ASSESSMENT_DETAILS } from '../../../onboarding/assessments/assessmentDetails';
import QuestionList from '../../../onboarding/assessments/QuestionList';
import { useQuestionnaire } from '../../../onboarding/assessments/useQuestionnaire';

const RETAKE_MESSAGE =
  'Your last answers are filled in. Change any that are different now, then save.';

function AssessmentForm({ kind, onSaved }) {
  const { title, description } = ASSESSMENT_DETAILS[kind];
  const scrollViewRef = useRef(null);
  const questionnaire = useQuestionnaire(kind, scrollViewRef);
  const save = useApiMutation(questionnaire.saveAnswers, {
    hasInlineError: true,
    successMessage: 'Answers saved',
    onSuccess: onSaved,
  });

  return (
    <Screen
      title={title}
      subtitle={questionnaire.hasUnsentAnswers && 'Not saved yet'}
      query={questionnaire.query}
      scrollViewRef={scrollViewRef}
      footer={
        <>
          <AnswerCount questionnaire={questionnaire} />
          <SubmitButton
            mutation={save}
            isDisabled={!questionnaire.isLoaded}
            onPress={() => questionnaire.submitAnswers(save.mutate)}
          />
        </>
      }
    >
      {questionnaire.isLoaded && (
        <Notice message={questionnaire.query.data ? RETAKE_MESSAGE : description} />
      )}
      <QuestionList questionnaire={questionnaire} />
    </Screen>
  );
}

/** Route params: kind. Leaving asks nothing, because unsent answers stay in the draft store. */
export default function AssessmentScreen({ navigation, route }) {
  const areDraftsLoaded = useAreDraftsLoaded();

  return (
    areDraftsLoaded && (
      <AssessmentForm kind={route.params.kind} onSaved={() => navigation.goBack()} />
    )
  );
}
