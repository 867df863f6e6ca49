import { saveResponse } from './assessmentService.js';
import { ASSESSMENT_KINDS, QUESTIONS_BY_KIND } from '../../../domain/assessments.js';
import { MAX_ANSWER_VALUE } from '../../../domain/questions.js';
import { loadPage } from '../../http/pagination.js';
import {
  buildEnumSchema,
  buildObjectSchema,
  memberIdQueryProperties,
  pageQueryProperties,
  uuidSchema,
} from '../../http/schemas.js';

const kindSchema = buildEnumSchema(ASSESSMENT_KINDS);
const answerSchema = { type: 'integer', minimum: 0, maximum: MAX_ANSWER_VALUE };

/** Requires a response of kind to answer all of that kind's questions and no others. */
function buildAnswersCondition(kind) {
  const questionIds = QUESTIONS_BY_KIND[kind].map((question) => question.id);
  const answerProperties = Object.fromEntries(questionIds.map((id) => [id, answerSchema]));
  return {
    if: { properties: { kind: { const: kind } }, required: ['kind'] },
    then: { properties: { answers: buildObjectSchema(answerProperties, questionIds) } },
  };
}

const responseProperties = { id: uuidSchema, kind: kindSchema, answers: { type: 'object' } };
const responseSchema = {
  ...buildObjectSchema(responseProperties, ['kind', 'answers']),
  allOf: ASSESSMENT_KINDS.map(buildAnswersCondition),
};

export function registerAssessmentRoutes(server, { repositories }) {
  server.get('/assessments/questions', {
    config: { accessPolicy: 'account' },
    schema: {
      summary: 'Get the questions of both assessments',
      description:
        'Returns `{ nutrition, lifestyle }`, each an array of `{ id, text, options }`. A lifestyle question also has a `pillar`.',
    },
    handler: () => ({
      nutrition: QUESTIONS_BY_KIND.nutrition.map(({ recommendations, ...question }) => question),
      lifestyle: QUESTIONS_BY_KIND.lifestyle,
    }),
  });

  server.get('/assessments', {
    config: { accessPolicy: 'memberOrAssignedCoach', dataKind: 'assessments' },
    schema: {
      summary: 'List assessment responses',
      description: 'Returns a page of AssessmentResponses.',
      querystring: buildObjectSchema({
        ...memberIdQueryProperties,
        ...pageQueryProperties,
        kind: kindSchema,
      }),
    },
    handler: ({ member, query }) =>
      loadPage(query, 'completedAt', (page) =>
        repositories.assessments.listResponses(member.id, query.kind, page),
      ),
  });

  server.post('/assessments', {
    config: { accessPolicy: 'member' },
    schema: {
      summary: 'Save a completed assessment',
      description:
        'Returns the AssessmentResponse. Nutrition answers replace the open system recommendations; lifestyle answers set the lifestyle score.',
      body: responseSchema,
    },
    handler: (request) => saveResponse(repositories, request, request.body),
  });
}
