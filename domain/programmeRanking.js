import { findWeakestPillar } from './lifestyleScore.js';
import { calculateSum } from './numbers.js';
import { CONDITION_LABELS, PILLAR_LABELS } from './profile.js';

// Each weight exceeds the sum of those below it, so a weaker match only breaks ties.
const MATCH_WEIGHTS = { focusCondition: 8, weakestPillar: 4, goal: 2, condition: 1 };

function describeCondition(condition) {
  const label = CONDITION_LABELS[condition];
  return `your profile lists ${label[0].toLowerCase()}${label.slice(1)}`;
}

/** Returns a { weight, cause } for each way in which programme fits member, strongest first. */
function listMatches(programme, member, weakestPillar) {
  const { focusCondition, pillar } = programme;
  if (focusCondition && !member.conditions.includes(focusCondition)) {
    return [];
  }
  const pillarName = PILLAR_LABELS[pillar].toLowerCase();
  const condition = programme.conditions.find((name) => member.conditions.includes(name));
  const matches = [];
  if (focusCondition) {
    matches.push({
      weight: MATCH_WEIGHTS.focusCondition,
      cause: describeCondition(focusCondition),
    });
  }
  if (pillar === weakestPillar) {
    matches.push({
      weight: MATCH_WEIGHTS.weakestPillar,
      cause: `${pillarName} is your lowest score`,
    });
  }
  if (member.goals.includes(pillar)) {
    matches.push({ weight: MATCH_WEIGHTS.goal, cause: `you chose to work on ${pillarName}` });
  }
  if (condition) {
    matches.push({ weight: MATCH_WEIGHTS.condition, cause: describeCondition(condition) });
  }
  return matches;
}

/**
 * Returns programmes, best fit first, each with a `reason` in the member's words or null. Equal
 * fits keep their order. pillarScores is null before the first lifestyle assessment.
 */
export function rankProgrammes(programmes, member, pillarScores) {
  const weakestPillar = findWeakestPillar(pillarScores);
  return programmes
    .map((programme) => {
      const matches = listMatches(programme, member, weakestPillar);
      const weight = calculateSum(matches.map((match) => match.weight));
      const reason = matches.length > 0 ? `Suggested because ${matches[0].cause}` : null;
      return { programme, weight, reason };
    })
    .sort((first, second) => second.weight - first.weight)
    .map(({ programme, reason }) => ({ ...programme, reason }));
}
