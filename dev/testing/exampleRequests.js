import { randomUUID } from 'node:crypto';

import { addArticle } from './articles.js';
import { buildAnswers } from './assessments.js';
import { createActivationCode, generateEmailAddress } from './auth.js';
import { RECORD_DATE } from './createMemberWithAllRecords.js';
import { buildPdf } from './labs.js';
import { addOffer } from './offers.js';
import { storeEmailCode } from '../../server/features/auth/emailCodes.js';

const buildEmptyRequest = () => ({});
const buildMemberRequest = ({ member }) => ({ query: { memberId: member.id } });
const buildLabReportRequest = ({ member, labReport }) => ({
  params: { id: labReport.id },
  query: { memberId: member.id },
});

/**
 * Maps each route to a function that resolves to a valid { params, query, body }. It receives the
 * result of createMemberWithAllRecords, and the api. Free text contains "Confidential" and health
 * values have three decimals, so that the log test can recognize them.
 */
export const EXAMPLE_REQUEST_BUILDERS = {
  'GET /healthz': buildEmptyRequest,

  'POST /auth/activate': async (records, api) => ({
    body: { code: await createActivationCode(api), email: generateEmailAddress() },
  }),
  'POST /auth/sign-in': ({ member }) => ({ body: { email: member.email } }),
  'POST /auth/verify': async ({ member }, api) => {
    const body = { email: member.email, otp: '482913' };
    await storeEmailCode(api.repositories, { ...body, activationCodeId: null }, api.clock.now());
    return { body };
  },
  'POST /auth/sign-out': buildEmptyRequest,
  'POST /auth/sign-out-all': buildEmptyRequest,

  'GET /me': buildEmptyRequest,
  'PATCH /me': () => ({
    body: { displayName: 'Confidential', heightCm: 171.375, conditions: ['prediabetes'] },
  }),
  'DELETE /me': buildEmptyRequest,
  'GET /me/access-log': buildEmptyRequest,
  'GET /me/export': buildEmptyRequest,
  'GET /me/doctor-summary': buildEmptyRequest,

  'GET /home': buildEmptyRequest,
  'GET /scores': buildMemberRequest,
  'GET /scores/current': buildMemberRequest,
  'GET /series/:metric': ({ member }) => ({
    params: { metric: 'glucose_mmol' },
    query: { memberId: member.id },
  }),
  'GET /weekly-review': buildMemberRequest,

  'GET /meds/search': () => ({ query: { q: 'Confidential' } }),
  'GET /medications': buildMemberRequest,
  'POST /medications': () => ({ body: { rxcui: '16681' } }),
  'DELETE /medications/:id': ({ medication }) => ({ params: { id: medication.id } }),

  'GET /assessments/questions': buildEmptyRequest,
  'GET /assessments': buildMemberRequest,
  'POST /assessments': () => ({
    body: { kind: 'nutrition', answers: buildAnswers('nutrition', 1) },
  }),

  'GET /biometrics': buildMemberRequest,
  'POST /biometrics': () => ({ body: { readings: [{ type: 'weight_kg', value: 82.375 }] } }),
  'PATCH /biometrics/:id': ({ urgentReading }) => ({
    params: { id: urgentReading.id },
    body: { value: 5.625 },
  }),
  'DELETE /biometrics/:id': ({ urgentReading }) => ({ params: { id: urgentReading.id } }),

  'GET /labs': buildMemberRequest,
  'GET /labs/series': buildMemberRequest,
  'GET /labs/:id': buildLabReportRequest,
  'GET /labs/:id/file': buildLabReportRequest,
  'POST /labs/:id/review': buildLabReportRequest,
  'POST /labs': ({ member }) => ({
    query: { memberId: member.id },
    body: { test: 'HbA1c', value: 5.875, unit: '%' },
  }),
  'POST /labs/upload': () => ({
    body: { file: new Blob([buildPdf()]), fileName: 'Confidential.pdf' },
  }),
  'PATCH /labs/:id': ({ labResult }) => ({ params: { id: labResult.id }, body: { value: 6.375 } }),
  'DELETE /labs/:id': ({ labReport }) => ({ params: { id: labReport.id } }),

  'GET /cuisine-cards': buildEmptyRequest,
  'GET /recent-dishes': buildEmptyRequest,
  'GET /private-dishes': buildEmptyRequest,
  'POST /private-dishes': () => ({ body: { name: 'Confidential stew', kcalPerServing: 310.125 } }),
  'DELETE /private-dishes/:id': ({ privateDish }) => ({ params: { id: privateDish.id } }),
  'GET /food-entries': buildMemberRequest,
  'POST /food-entries': ({ privateDish }) => ({
    body: { meal: 'dinner', dishId: privateDish.id, servings: 1 },
  }),
  'PATCH /food-entries/:id': ({ foodEntry }) => ({
    params: { id: foodEntry.id },
    body: { servings: 2 },
  }),
  'DELETE /food-entries/:id': ({ foodEntry }) => ({ params: { id: foodEntry.id } }),

  'GET /activity-days': buildMemberRequest,
  'PUT /activity-days': () => ({
    body: { source: 'healthkit', days: [{ date: RECORD_DATE, exerciseMinutes: 25, steps: 8000 }] },
  }),
  'DELETE /activity-days/:id': ({ activityDay }) => ({ params: { id: activityDay.id } }),

  'GET /check-ins': buildMemberRequest,
  'PUT /check-ins': () => ({ body: { sleep: 3, stress: 2, social: 1 } }),
  'DELETE /check-ins/:localDate': () => ({ params: { localDate: RECORD_DATE } }),

  'GET /programmes': buildEmptyRequest,
  'GET /programmes/:id': () => ({ params: { id: 'eat-well' } }),
  'GET /enrolments': buildMemberRequest,
  'POST /enrolments': ({ member, enrolment }) => ({
    query: { memberId: member.id },
    body: { id: enrolment.id, programmeId: enrolment.programmeId },
  }),
  'POST /enrolments/:id/leave': ({ enrolment }) => ({ params: { id: enrolment.id } }),
  'PUT /enrolments/:id/tasks/:taskId': ({ enrolment }) => ({
    params: { id: enrolment.id, taskId: 'eat-well-1-2' },
  }),
  'DELETE /enrolments/:id/tasks/:taskId': ({ enrolment }) => ({
    params: { id: enrolment.id, taskId: 'eat-well-1-1' },
  }),

  'GET /recommendations': buildMemberRequest,
  'POST /recommendations': ({ member }) => ({
    query: { memberId: member.id },
    body: { pillar: 'stress', text: 'Confidential advice' },
  }),
  'PATCH /recommendations/:id': ({ recommendation }) => ({
    params: { id: recommendation.id },
    body: { done: true },
  }),

  'GET /messages': buildMemberRequest,
  'POST /messages': ({ member }) => ({
    query: { memberId: member.id },
    body: { body: 'Confidential message' },
  }),
  'POST /messages/read': ({ member, message }) => ({
    query: { memberId: member.id },
    body: { throughMessageId: message.id },
  }),

  'GET /members': ({ member }) => ({ query: { q: member.email } }),
  'GET /members/:memberId': ({ member }) => ({ params: { memberId: member.id } }),
  'GET /alerts': buildMemberRequest,
  'POST /alerts/:id/resolve': ({ member, alert }) => ({
    params: { id: alert.id },
    query: { memberId: member.id },
  }),
  'GET /saved-replies': buildEmptyRequest,
  'POST /saved-replies': () => ({ body: { text: 'Confidential reply' } }),
  'DELETE /saved-replies/:id': ({ savedReply }) => ({ params: { id: savedReply.id } }),

  'GET /articles': () => ({ query: { q: 'Confidential', condition: 'prediabetes' } }),
  'GET /articles/:id': async (records, api) => {
    await addArticle(api, { id: 'example', publishedAt: `${RECORD_DATE}T00:00:00.000Z` });
    return { params: { id: 'example' } };
  },
  'GET /offers': buildEmptyRequest,
  'GET /offers/:id/code': async (records, api) => {
    const id = randomUUID();
    await addOffer(api, { id, code: 'CONFIDENTIAL', validUntil: '2999-01-01' });
    return { params: { id } };
  },
};
