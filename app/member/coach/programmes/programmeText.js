import { PILLAR_LABELS } from '../../../../domain/profile';
import { formatCount } from '../../../../src/utils/textFormat';

/** "Exercise · 8 weeks". */
export function formatPillarAndLength({ pillar, weeks }) {
  return `${PILLAR_LABELS[pillar]} · ${formatCount(weeks, 'week')}`;
}

/** "Week 3 of 8", or "All weeks done" when week is null. */
export function formatWeek(week, weekCount) {
  return week === null ? 'All weeks done' : `Week ${week} of ${weekCount}`;
}

/** "8 of 24 tasks done". */
export function formatTaskProgress({ doneTaskCount, taskCount }) {
  return `${doneTaskCount} of ${formatCount(taskCount, 'task')} done`;
}
