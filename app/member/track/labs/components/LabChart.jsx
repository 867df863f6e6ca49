import { useState } from 'react';

import { getBiometricUnit } from '../../../../../domain/biometrics';
import { findBiometricTarget } from '../../../../../domain/healthTargets';
import { findScoredTest } from '../../../../../domain/labs';
import { toDisplayValue } from '../../../../../domain/units';
import ChartCard from '../../../../../src/components/chart/ChartCard';
import ChipSelect from '../../../../../src/components/ChipSelect';
import { useServices } from '../../../../../src/context/ServicesContext';
import { useViewedMember } from '../../../../../src/context/ViewedMemberContext';
import { useApiQuery } from '../../../../../src/hooks/useApiQuery';
import DoctorAdviceNotice from '../../components/DoctorAdviceNotice';

// Blood tests are months apart, so a shorter range would usually hold one point.
const INITIAL_DAY_COUNT = 365;
const EMPTY_CHART = { title: 'Lab results', points: [] };

function buildChart({ test, unit, points }, allSeries, member) {
  const scoredTest = findScoredTest(test);
  if (!scoredTest) {
    const hasSeveralUnits = allSeries.filter((series) => series.test === test).length > 1;
    const title = hasSeveralUnits && unit ? `${test} (${unit})` : test;
    return { title, points, unitSymbol: unit ?? '' };
  }
  const preferredUnit = getBiometricUnit(scoredTest.type, member.units);
  const target = findBiometricTarget(scoredTest.type, member);
  return {
    title: test,
    points: points.map(({ date, value }) => ({
      date,
      value: toDisplayValue(value, preferredUnit),
    })),
    unitSymbol: preferredUnit.symbol,
    target,
    goodDirection: target && 'down',
  };
}

function listLatestReadings(allSeries) {
  return allSeries
    .filter(({ test }) => findScoredTest(test))
    .map(({ test, points }) => ({ type: findScoredTest(test).type, value: points.at(-1).value }));
}

/** Charts one of the tests that the viewed member had in the last year. */
export default function LabChart() {
  const { api } = useServices();
  const { member, memberId } = useViewedMember();
  const [selectedTitle, setSelectedTitle] = useState(null);
  const [dayCount, setDayCount] = useState(INITIAL_DAY_COUNT);
  const query = useApiQuery(['labSeries', memberId], () => api.labs.listSeries({ memberId }));
  const allSeries = query.data?.items ?? [];
  const charts = allSeries.map((series) => buildChart(series, allSeries, member));
  const chart = charts.find(({ title }) => title === selectedTitle) ?? charts[0] ?? EMPTY_CHART;

  return (
    <>
      {charts.length > 0 && (
        <ChipSelect
          label="Test to chart"
          options={charts.map(({ title }) => ({ value: title, label: title }))}
          value={chart.title}
          onChange={setSelectedTitle}
          isScrollable
        />
      )}
      <ChartCard
        key={chart.title}
        {...chart}
        query={query}
        dayCount={dayCount}
        onChangeDayCount={setDayCount}
      />
      {listLatestReadings(allSeries).map((reading) => (
        <DoctorAdviceNotice key={reading.type} reading={reading} />
      ))}
    </>
  );
}
