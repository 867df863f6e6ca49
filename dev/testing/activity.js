import { INITIAL_INSTANT } from '../fakes/createFakeClock.js';

export function putActivityDays(member, source, days) {
  return member.put('/activity-days', { source, days });
}

/** Saves one day, by default the fake clock's first, as member and returns the stored record. */
export async function addActivity(member, source, fields) {
  const day = { date: INITIAL_INSTANT.slice(0, 10), ...fields };
  const response = await putActivityDays(member, source, [day]);
  return response.body.days[0];
}

export async function listActivityDays(member) {
  const response = await member.get('/activity-days');
  return response.body.items;
}
