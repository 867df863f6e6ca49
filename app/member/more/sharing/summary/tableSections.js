import { formatFullDate } from './summaryFormat';
import { BIOMETRIC_DEFINITIONS, formatReading } from '../../../../../domain/biometrics';
import { SOURCE_LABELS, SUMMARY_DAY_COUNTS } from '../../../../../domain/doctorSummary';
import { calculateBmi } from '../../../../../domain/healthScore';
import { formatLabValue } from '../../../../../domain/labs';
import { floorTo } from '../../../../../domain/numbers';
import { formatCount } from '../../../../../src/utils/textFormat';

function describePeriod(dayCount, endDate) {
  return `${dayCount} days to ${formatFullDate(endDate)}`;
}

function describePeriodEnd(endDate) {
  return `To ${formatFullDate(endDate)}`;
}

function describeReadingValue(reading, member) {
  const valueText = formatReading(reading, member.units);
  if (reading.type !== 'weight_kg' || !member.heightCm) {
    return valueText;
  }
  const bmi = floorTo(calculateBmi(reading.value, member.heightCm), 1);
  return `${valueText} (BMI ${bmi.toFixed(1)})`;
}

export function buildReadingsSection({ latestReadings }, member) {
  return {
    title: 'Latest readings',
    kind: 'table',
    items: latestReadings.map((reading) => [
      BIOMETRIC_DEFINITIONS[reading.type].label,
      describeReadingValue(reading, member),
      formatFullDate(reading.localDate),
      SOURCE_LABELS[reading.source],
    ]),
    emptyText: 'None recorded',
  };
}

function buildMeanRow({ bloodPressureMean, date }, units) {
  const { systolic, diastolic, readingCount, dayCount } = bloodPressureMean;
  const reading = {
    type: 'systolic',
    value: systolic,
    diastolic: diastolic && { value: diastolic },
  };
  return [
    diastolic ? 'Average' : 'Average, systolic only',
    formatReading(reading, units),
    describePeriodEnd(date),
    `${formatCount(readingCount, 'reading')} on ${formatCount(dayCount, 'day')}`,
  ];
}

export function buildBloodPressureSection(summary, units) {
  return {
    title: `${SUMMARY_DAY_COUNTS.bloodPressure}-day blood pressure`,
    kind: 'table',
    items: summary.bloodPressureMean.readingCount > 0 ? [buildMeanRow(summary, units)] : [],
    emptyText: `No readings in the ${describePeriod(SUMMARY_DAY_COUNTS.bloodPressure, summary.date)}`,
  };
}

function describeOmittedLabs({ labTests, labValueCount, labFileCount }) {
  const shownCount = labTests.length + labTests.filter(({ previous }) => previous).length;
  const omissions = [
    labValueCount > shownCount && formatCount(labValueCount - shownCount, 'other result'),
    labFileCount > 0 && formatCount(labFileCount, 'PDF report'),
  ].filter(Boolean);
  return omissions.length > 0 ? `Not shown: ${omissions.join(' and ')}.` : null;
}

export function buildLabsSection(summary, units) {
  return {
    title: 'Lab results',
    kind: 'table',
    items: summary.labTests.map(({ latest, previous }) => [
      latest.test,
      formatLabValue(latest, units),
      formatFullDate(latest.takenAt),
      previous
        ? `Was ${formatLabValue(previous, units)} on ${formatFullDate(previous.takenAt)}`
        : '',
    ]),
    emptyText: 'No values entered',
    note: describeOmittedLabs(summary),
  };
}

export function buildActivitySection({ activity, date }) {
  const { recentExerciseMinutes, exerciseMinutes, steps } = activity;
  const { exerciseTotal: totalDayCount, activity: meanDayCount } = SUMMARY_DAY_COUNTS;
  const formatMean = ({ mean }, noun) => `${formatCount(Math.round(mean), noun)} a day`;
  const figures = [
    {
      label: `Total exercise in ${totalDayCount} days`,
      value: formatCount(recentExerciseMinutes.total, 'minute'),
      dayCount: recentExerciseMinutes.dayCount,
    },
    {
      label: `Average exercise in ${meanDayCount} days`,
      value: formatMean(exerciseMinutes, 'minute'),
      dayCount: exerciseMinutes.dayCount,
    },
    {
      label: `Average steps in ${meanDayCount} days`,
      value: formatMean(steps, 'step'),
      dayCount: steps.dayCount,
    },
  ];

  return {
    title: 'Activity',
    kind: 'table',
    items: figures
      .filter(({ dayCount }) => dayCount > 0)
      .map(({ label, value, dayCount }) => [
        label,
        value,
        describePeriodEnd(date),
        `${formatCount(dayCount, 'day')} with data`,
      ]),
    emptyText: `None recorded in the ${describePeriod(meanDayCount, date)}`,
  };
}
