import { randomUUID } from 'node:crypto';

import { SCORED_BIOMETRIC_TYPES } from '../../../domain/healthScore.js';
import { selectPageRows, sortNewestFirst } from '../memoryRows.js';

export function createMemoryScoreRepository(database) {
  const assessments = database.getTable('assessment_responses');
  const biometrics = database.getTable('biometrics');
  const members = database.getTable('members');
  const scores = database.getTable('scores');
  const ticks = database.getTable('task_ticks');

  function listLatestReadings(memberId) {
    return SCORED_BIOMETRIC_TYPES.flatMap((type) =>
      sortNewestFirst(biometrics.listRows({ memberId, type }), 'measuredAt').slice(0, 1),
    ).map(({ type, value, source, measuredAt, localDate }) => ({
      type,
      value,
      source,
      measuredAt,
      localDate,
    }));
  }

  async function findScoreInputs(memberId, { localDate, tickedAfter }) {
    const lifestyleResponses = assessments.listRows({ memberId, kind: 'lifestyle' });
    const recentTicks = ticks.listRows({ memberId }).filter((tick) => tick.tickedAt > tickedAfter);
    const earlierScores = scores.listRows({ memberId }).filter((row) => row.localDate < localDate);
    return {
      member: members.findRow({ id: memberId }),
      latestReadings: listLatestReadings(memberId),
      readingCount: biometrics.listRows({ memberId }).length,
      lifestyleAnswers: sortNewestFirst(lifestyleResponses, 'completedAt')[0]?.answers ?? null,
      recentTickCount: recentTicks.length,
      previousScores: sortNewestFirst(earlierScores, 'localDate')[0] ?? null,
    };
  }

  return {
    findScoreInputs,

    listScoreInputs(memberIds, options) {
      return Promise.all(
        memberIds.map(async (memberId) => ({
          memberId,
          ...(await findScoreInputs(memberId, options)),
        })),
      );
    },

    async saveDailyScores(memberId, { localDate, ...values }) {
      const id = scores.findRow({ memberId, localDate })?.id ?? randomUUID();
      scores.upsertRow({ memberId, localDate }, { id, ...values });
    },

    async listDailyScores(memberId, page) {
      return selectPageRows(scores.listRows({ memberId }), 'localDate', page);
    },
  };
}
