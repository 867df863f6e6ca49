import { createMemoryCheckInRepository } from './memoryCheckInRepository.js';
import { createMemorySeriesRepository } from './memorySeriesRepository.js';
import { SCORED_BIOMETRIC_TYPES } from '../../../domain/healthScore.js';
import { sortNewestFirst } from '../memoryRows.js';

export function createMemoryWeeklyReviewRepository(database) {
  const assessments = database.getTable('assessment_responses');
  const biometrics = database.getTable('biometrics');
  const enrolments = database.getTable('enrolments');
  const scores = database.getTable('scores');
  const ticks = database.getTable('task_ticks');
  const { listCheckIns } = createMemoryCheckInRepository(database);
  const { listPoints } = createMemorySeriesRepository(database);

  async function getRecords(memberId, { startDate, endDate }) {
    const kcalPoints = await listPoints(memberId, { metric: 'kcal', startDate, endDate });
    return {
      startDate,
      endDate,
      exerciseDays: await listPoints(memberId, { metric: 'exercise_minutes', startDate, endDate }),
      mealDates: kcalPoints.map((point) => point.date),
      checkIns: await listCheckIns(memberId, { startDate, endDate }),
      tickDates: ticks
        .listRows({ memberId })
        .map((tick) => tick.localDate)
        .filter((date) => date >= startDate && date <= endDate),
    };
  }

  function getScoreInputs(memberId, { endDate, endsAt, tickedAfter }) {
    const readings = sortNewestFirst(biometrics.listRows({ memberId }), 'measuredAt').filter(
      (reading) => reading.measuredAt < endsAt,
    );
    const lifestyleResponse = sortNewestFirst(
      assessments.listRows({ memberId, kind: 'lifestyle' }),
      'completedAt',
    ).find((response) => response.completedAt < endsAt);
    const recentTicks = ticks
      .listRows({ memberId })
      .filter(({ tickedAt }) => tickedAt > tickedAfter && tickedAt < endsAt);
    const storedScores = sortNewestFirst(scores.listRows({ memberId }), 'localDate').find(
      (row) => row.localDate <= endDate,
    );
    return {
      latestReadings: SCORED_BIOMETRIC_TYPES.flatMap(
        (type) => readings.find((reading) => reading.type === type) ?? [],
      ),
      readingCount: readings.length,
      lifestyleAnswers: lifestyleResponse?.answers ?? null,
      recentTickCount: recentTicks.length,
      storedHealthScore: storedScores?.health ?? null,
    };
  }

  return {
    async getPeriodInputs(memberId, period) {
      return { ...(await getRecords(memberId, period)), ...getScoreInputs(memberId, period) };
    },

    async getMemberInputs(memberId) {
      const weightReadings = biometrics.listRows({ memberId, type: 'weight_kg' });
      return {
        firstWeightReading: sortNewestFirst(weightReadings, 'measuredAt').at(-1) ?? null,
        activeProgrammeId: enrolments.findRow({ memberId, status: 'active' })?.programmeId ?? null,
      };
    },
  };
}
