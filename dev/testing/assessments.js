import { QUESTIONS_BY_KIND } from '../../domain/assessments.js';

/** Answers every question of kind with value, except those that overrides maps to another. */
export function buildAnswers(kind, value, overrides) {
  const answers = Object.fromEntries(QUESTIONS_BY_KIND[kind].map(({ id }) => [id, value]));
  return { ...answers, ...overrides };
}

/** Saves the answers of buildAnswers as member, and returns the HTTP response. */
export function postAssessment(member, kind, value, overrides) {
  return member.post('/assessments', { kind, answers: buildAnswers(kind, value, overrides) });
}
