import { formatMemberCursor, parseMemberCursor } from './memberCursor.js';
import { addMilliseconds, toIsoInstant } from '../../../domain/dates.js';
import { TASK_BONUS_WINDOW_MS } from '../../../domain/lifestyleScore.js';
import { ATTENTION_REASONS, INACTIVITY_DURATION_MS } from '../../../domain/memberList.js';
import { calculateScores } from '../../../domain/scores.js';
import { toAlert } from '../alerts/alertService.js';

async function getScoresByMemberId(repositories, rows, now) {
  const inputRows = await repositories.scores.listScoreInputs(
    rows.map((row) => row.id),
    { tickedAfter: addMilliseconds(now, -TASK_BONUS_WINDOW_MS) },
  );
  return new Map(inputRows.map((inputs) => [inputs.memberId, calculateScores(inputs)]));
}

/** scores is undefined for a member who deleted their account after the row was read. */
function toListItem({ priority, sortKey, ...row }, scores) {
  return {
    ...row,
    openAlerts: row.openAlerts.map(toAlert),
    unreadSince: row.unreadSince && toIsoInstant(row.unreadSince),
    inactiveSince: row.inactiveSince && toIsoInstant(row.inactiveSince),
    scores: { health: scores?.health ?? null, lifestyle: scores?.lifestyle ?? null },
  };
}

function countMembers({ assignedMemberIds, reasonLists }) {
  const counts = { all: assignedMemberIds.length, needingAttention: reasonLists.length };
  for (const reason of ATTENTION_REASONS) {
    counts[reason] = reasonLists.filter((reasons) => reasons.includes(reason)).length;
  }
  return counts;
}

export async function listMembers(
  repositories,
  { account, now },
  { q = '', filter, cursor, limit },
) {
  const list = await repositories.memberList.getMemberList(account.id, {
    activeAfter: addMilliseconds(now, -INACTIVITY_DURATION_MS),
    filter,
    searchText: q.trim(),
    position: parseMemberCursor(cursor),
    rowLimit: limit + 1,
  });
  const pageRows = list.rows.slice(0, limit);
  const scoresByMemberId = await getScoresByMemberId(repositories, pageRows, now);
  return {
    items: pageRows.map((row) => toListItem(row, scoresByMemberId.get(row.id))),
    nextCursor: list.rows.length > limit ? formatMemberCursor(pageRows.at(-1)) : null,
    counts: countMembers(list),
    assignedMemberIds: list.assignedMemberIds,
  };
}
