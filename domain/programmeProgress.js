/**
 * tasks are in programme order. Programmes are self-paced: currentWeek is the week of the first task
 * that is not done, which is Home's next task, and null once all are done.
 */
export function calculateProgress(tasks, doneTaskIds) {
  const openTasks = tasks.filter((task) => !doneTaskIds.includes(task.id));
  return {
    taskCount: tasks.length,
    doneTaskCount: tasks.length - openTasks.length,
    currentWeek: openTasks[0]?.week ?? null,
    isComplete: openTasks.length === 0,
  };
}

export function findActiveEnrolment(enrolments) {
  return enrolments.find(({ status }) => status === 'active');
}

/** Returns the active enrolment in programmeId, or else the first completed one in enrolments. */
export function findCurrentEnrolment(enrolments, programmeId) {
  const candidates = enrolments.filter((enrolment) => enrolment.programmeId === programmeId);
  return findActiveEnrolment(candidates) ?? candidates.find(({ status }) => status === 'completed');
}
