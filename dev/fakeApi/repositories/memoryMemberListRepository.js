import { createMemoryAlertRepository } from './memoryAlertRepository.js';
import { ATTENTION_REASONS } from '../../../domain/memberList.js';
import { SORT_KEY_LENGTH } from '../../../server/features/memberList/memberCursor.js';

function comparePositions(first, second) {
  return (
    first.priority - second.priority ||
    first.sortKey.localeCompare(second.sortKey) ||
    first.id.localeCompare(second.id)
  );
}

function matchesSearchText({ displayName, email }, searchText) {
  return [displayName, email].some((text) =>
    text?.toLowerCase().includes(searchText.toLowerCase()),
  );
}

export function createMemoryMemberListRepository(database) {
  const { listOpenAlerts } = createMemoryAlertRepository(database);

  function listSortedValues(tableName, columnName, fields) {
    const rows = database.getTable(tableName).listRows(fields);
    return rows.map((row) => row[columnName]).sort();
  }

  function getLatestActionInstant({ id: memberId, createdAt }) {
    const activityDates = listSortedValues('activity_days', 'date', { memberId });
    const instants = [
      createdAt,
      ...activityDates.map((date) => `${date}T12:00:00.000Z`),
      ...listSortedValues('food_entries', 'loggedAt', { memberId }),
      ...listSortedValues('biometrics', 'measuredAt', { memberId }),
      ...listSortedValues('check_ins', 'savedAt', { memberId }),
      ...listSortedValues('task_ticks', 'tickedAt', { memberId }),
      ...listSortedValues('assessment_responses', 'completedAt', { memberId }),
      ...listSortedValues('messages', 'sentAt', { memberId, senderId: memberId }),
      ...listSortedValues('lab_results', 'createdAt', { memberId, enteredBy: 'member' }),
    ];
    return instants.sort().at(-1);
  }

  async function buildRow(member, activeAfter) {
    const { id: memberId, email, displayName, units } = member;
    const latestActionAt = getLatestActionInstant(member);
    const instantsByReason = {
      alerts: listSortedValues('alerts', 'createdAt', { memberId, resolvedAt: null }),
      unread: listSortedValues('messages', 'sentAt', { senderId: memberId, readAt: null }),
      labs: listSortedValues('lab_results', 'createdAt', { memberId, status: 'uploaded' }),
      inactive: latestActionAt > activeAfter ? [] : [latestActionAt],
    };
    const reasons = ATTENTION_REASONS.filter((reason) => instantsByReason[reason].length > 0);
    const [mainReason] = reasons;
    const nameKey = Array.from((displayName ?? email).toLowerCase()).slice(0, SORT_KEY_LENGTH);
    return {
      id: memberId,
      email,
      displayName,
      units,
      reasons,
      unreadMessageCount: instantsByReason.unread.length,
      unreadSince: instantsByReason.unread[0] ?? null,
      unreviewedLabCount: instantsByReason.labs.length,
      inactiveSince: instantsByReason.inactive[0] ?? null,
      priority: mainReason ? ATTENTION_REASONS.indexOf(mainReason) : ATTENTION_REASONS.length,
      sortKey: mainReason ? instantsByReason[mainReason][0] : nameKey.join(''),
      openAlerts: await listOpenAlerts(memberId),
    };
  }

  return {
    async getMemberList(coachId, { activeAfter, filter, searchText, position, rowLimit }) {
      const members = database.getTable('members').listRows({ coachId });
      const rows = await Promise.all(members.map((member) => buildRow(member, activeAfter)));
      return {
        assignedMemberIds: rows.map((row) => row.id),
        reasonLists: rows.map((row) => row.reasons).filter((reasons) => reasons.length > 0),
        rows: rows
          .filter((row) => filter === 'all' || row.reasons.includes(filter))
          .filter((row) => matchesSearchText(row, searchText))
          .filter((row) => comparePositions(row, position) > 0)
          .sort(comparePositions)
          .slice(0, rowLimit),
      };
    },
  };
}
