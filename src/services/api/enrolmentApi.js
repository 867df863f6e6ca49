export function createEnrolmentApi(client) {
  return {
    listEnrolments: (query) => client.get('/enrolments', query),
    joinProgramme: (enrolment, query) => client.post('/enrolments', enrolment, query),
    leaveProgramme: (enrolmentId) => client.post(`/enrolments/${enrolmentId}/leave`),
    setTaskDone(enrolmentId, taskId, isDone) {
      const url = `/enrolments/${enrolmentId}/tasks/${encodeURIComponent(taskId)}`;
      return isDone ? client.put(url) : client.delete(url);
    },
  };
}
