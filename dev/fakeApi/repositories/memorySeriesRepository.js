import { calculateSum } from '../../../domain/numbers.js';
import { sortNewestFirst } from '../memoryRows.js';

const getFirst = (values) => values[0];
const getMaximum = (values) => Math.max(...values);

function aggregateByDate(rows, dateField, valueField, aggregateValues) {
  const valuesByDate = new Map();
  for (const { [dateField]: date, [valueField]: value } of rows) {
    if (value !== null) {
      valuesByDate.set(date, [...(valuesByDate.get(date) ?? []), value]);
    }
  }
  return [...valuesByDate.keys()]
    .sort()
    .map((date) => ({ date, value: aggregateValues(valuesByDate.get(date)) }));
}

export function createMemorySeriesRepository(database) {
  function listAllPoints(memberId, metric) {
    const listRows = (tableName, fields) =>
      database.getTable(tableName).listRows({ memberId, ...fields });
    switch (metric) {
      case 'kcal':
        return aggregateByDate(listRows('food_entries'), 'localDate', 'kcal', calculateSum);
      case 'steps':
        return aggregateByDate(listRows('activity_days'), 'date', 'steps', getMaximum);
      case 'exercise_minutes':
        return aggregateByDate(listRows('activity_days'), 'date', 'exerciseMinutes', getMaximum);
      case 'health_score':
        return aggregateByDate(listRows('scores'), 'localDate', 'health', getFirst);
      case 'lifestyle_score':
        return aggregateByDate(listRows('scores'), 'localDate', 'lifestyle', getFirst);
      default: {
        const readings = sortNewestFirst(listRows('biometrics', { type: metric }), 'measuredAt');
        return aggregateByDate(readings, 'localDate', 'value', getFirst);
      }
    }
  }

  return {
    async listPoints(memberId, { metric, startDate, endDate }) {
      return listAllPoints(memberId, metric).filter(
        ({ date }) => date >= startDate && date <= endDate,
      );
    },
  };
}
