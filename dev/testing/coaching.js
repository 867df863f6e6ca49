/** Returns a coach and a member assigned to them. fields are the member's. */
export async function createCoachedMember(api, fields) {
  const coach = await api.createCoach();
  const member = await api.createMember({ coachId: coach.id, ...fields });
  return { coach, member };
}

/** Sends body to member's thread as sender, who is the member or their coach. Returns the Message. */
export async function sendMessage(sender, member, body) {
  return (await sender.post(`/messages?memberId=${member.id}`, { body })).body;
}

/** Returns the first page of member's thread, newest first. */
export async function listMessages(member) {
  return (await member.get('/messages')).body.items;
}

export async function listMessageBodies(member) {
  return (await listMessages(member)).map((message) => message.body);
}

/** Joins programmeId, ticks its first tickCount tasks and returns the Enrolment. */
export async function joinProgramme(member, programmeId, tickCount = 0) {
  const { tasks } = (await member.get(`/programmes/${programmeId}`)).body;
  let response = await member.post('/enrolments', { programmeId });
  for (const task of tasks.slice(0, tickCount)) {
    response = await member.put(`/enrolments/${response.body.id}/tasks/${task.id}`);
  }
  return response.body;
}

/** Returns a [programmeId, status] for each of member's enrolments, newest first. */
export async function listEnrolmentStatuses(member) {
  const { items } = (await member.get('/enrolments')).body;
  return items.map(({ programmeId, status }) => [programmeId, status]);
}
