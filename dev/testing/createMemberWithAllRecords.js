import { addActivity } from './activity.js';
import { postAssessment } from './assessments.js';
import { createCoachedMember, joinProgramme, sendMessage } from './coaching.js';
import { addFoodEntry, addPrivateDish } from './food.js';
import { addLabResult, uploadLabFile } from './labs.js';
import { addReading } from './readings.js';

export const RECORD_DATE = '2025-03-04';

async function addTombstones(member) {
  const reading = await addReading(member, 'resting_hr', 61, { source: 'wearable' });
  await member.delete(`/biometrics/${reading.id}`);
  const activityDay = await addActivity(member, 'healthkit', { date: RECORD_DATE, steps: 900 });
  await member.delete(`/activity-days/${activityDay.id}`);
}

async function addHealthRecords(member) {
  await postAssessment(member, 'lifestyle', 2);
  await member.put('/check-ins', { localDate: RECORD_DATE, sleep: 1, stress: 2, social: 3 });
  return {
    activityDay: await addActivity(member, 'manual', { date: RECORD_DATE, exerciseMinutes: 30 }),
    foodEntry: await addFoodEntry(member),
    labReport: (await uploadLabFile(member)).body,
    labResult: await addLabResult(member, 'HbA1c', 6.125, '%'),
    medication: (await member.post('/medications', { rxcui: '161' })).body,
    privateDish: await addPrivateDish(member),
    urgentReading: await addReading(member, 'glucose_mmol', 2.625),
  };
}

async function addCoachingRecords(member, coach) {
  const memberQuery = `memberId=${member.id}`;
  const recommendation = { pillar: 'exercise', text: 'Confidential advice' };
  await sendMessage(member, member, 'Confidential question');
  return {
    alert: (await coach.get(`/alerts?${memberQuery}`)).body.items[0],
    enrolment: await joinProgramme(member, 'eat-well', 1),
    message: await sendMessage(coach, member, 'Confidential answer'),
    recommendation: (await coach.post(`/recommendations?${memberQuery}`, recommendation)).body,
    savedReply: (await coach.post('/saved-replies', { text: 'Confidential reply' })).body,
  };
}

/** Returns a member who has used every feature, their coach, and one record of each kind. */
export async function createMemberWithAllRecords(api) {
  const { member, coach } = await createCoachedMember(api);
  await addTombstones(member);
  return {
    member,
    coach,
    ...(await addHealthRecords(member)),
    ...(await addCoachingRecords(member, coach)),
  };
}
