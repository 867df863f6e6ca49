import { useRef, useState } from 'react';

import { useLatestResponseQuery } from './useLatestResponseQuery';
import { listUnansweredQuestions, QUESTIONS_BY_KIND } from '../../../domain/assessments';
import { useServices } from '../../../src/context/ServicesContext';
import { useDraft } from '../../../src/hooks/useDrafts';
import { useRecordId } from '../../../src/hooks/useRecordId';

/**
 * The state of one questionnaire: the latest saved answers, overridden by the unsent ones.
 * scrollViewRef is the scroll view whose direct child is the QuestionList.
 */
export function useQuestionnaire(kind, scrollViewRef) {
  const { api, cacheStore, haptics } = useServices();
  const query = useLatestResponseQuery(kind);
  const { draft, saveDraft, removeDraft } = useDraft(kind);
  const responseId = useRecordId();
  const offsetsByQuestionId = useRef({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const answers = { ...query.data?.answers, ...draft };
  const unansweredQuestions = listUnansweredQuestions(kind, answers);

  function setQuestionOffset(questionId, offset) {
    offsetsByQuestionId.current[questionId] = offset;
  }

  function scrollToQuestion(question) {
    scrollViewRef.current.scrollTo({ y: offsetsByQuestionId.current[question.id] });
  }

  /** A first answer scrolls on to the next unanswered question. A changed answer does not. */
  function selectAnswer(question, value) {
    haptics.playSelection();
    saveDraft({ ...draft, [question.id]: value });
    const index = unansweredQuestions.indexOf(question);
    if (index !== -1 && index < unansweredQuestions.length - 1) {
      scrollToQuestion(unansweredQuestions[index + 1]);
    }
  }

  /** Calls onComplete, or marks the unanswered questions and scrolls to the first of them. */
  function submitAnswers(onComplete) {
    setIsSubmitted(true);
    if (unansweredQuestions.length === 0) {
      onComplete();
    } else {
      scrollToQuestion(unansweredQuestions[0]);
    }
  }

  async function saveAnswers() {
    const response = await api.assessments.saveResponse({ id: responseId, kind, answers });
    // Without this, the previous answers would show from removing the draft until the next fetch.
    cacheStore.getState().setEntry(query.cacheKey, response);
    removeDraft();
  }

  return {
    questions: QUESTIONS_BY_KIND[kind],
    answers,
    unansweredCount: unansweredQuestions.length,
    hasUnsentAnswers: draft !== undefined,
    isLoaded: query.data !== undefined,
    isSubmitted,
    query,
    setQuestionOffset,
    selectAnswer,
    submitAnswers,
    saveAnswers,
  };
}
