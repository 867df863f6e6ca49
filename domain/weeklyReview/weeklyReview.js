import { chooseFocus } from './focus.js';
import { calculatePeriodChanges } from './periodChanges.js';
import { summarizePeriod } from './periodSummary.js';
import { explainHealthChange, explainLifestyleChange } from './scoreChanges.js';
import { calculateWeightProgress } from './weightProgress.js';

/**
 * inputs and previousInputs each hold a period's dates, its records and the score inputs at its
 * end. firstWeightReading and activeProgrammeId are null when the member has none.
 */
export function calculateWeeklyReview({
  member,
  inputs,
  previousInputs,
  firstWeightReading,
  activeProgrammeId,
}) {
  const current = summarizePeriod(inputs);
  const previous = summarizePeriod(previousInputs);
  const latestWeightReading = inputs.latestReadings.find(({ type }) => type === 'weight_kg');
  const weightProgress = calculateWeightProgress(member, firstWeightReading, latestWeightReading);
  return {
    current,
    previous,
    changes: calculatePeriodChanges(current, previous),
    health: explainHealthChange(member, inputs, previousInputs),
    lifestyle: explainLifestyleChange(inputs, previousInputs),
    weightProgress,
    focus: chooseFocus({
      goals: member.goals,
      summary: current,
      weightProgress,
      activeProgrammeId,
    }),
  };
}
