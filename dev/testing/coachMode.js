import { callAdmin } from './adminConsole.js';

/** Assigns coach to member on either backend, as an administrator does. */
export async function assignCoach(api, member, coach) {
  if (api.database.getTable) {
    api.database.getTable('members').updateRows({ id: member.id }, { coachId: coach.id });
  } else {
    await callAdmin(api, 'assign_coach', { member_email: member.email, coach_email: coach.email });
  }
}

export async function listOpenAlerts(coach, member) {
  return (await coach.get(`/alerts?memberId=${member.id}`)).body.items;
}

export async function listSavedReplyTexts(coach) {
  return (await coach.get('/saved-replies')).body.items.map((reply) => reply.text);
}
