import { useState } from 'react';

import { BIOMETRIC_DEFINITIONS, getBiometricUnit } from '../../../../../domain/biometrics';
import { findBiometricTarget } from '../../../../../domain/healthTargets';
import { toDisplayValue } from '../../../../../domain/units';
import ChartCard from '../../../../../src/components/chart/ChartCard';
import { useViewedMember } from '../../../../../src/context/ViewedMemberContext';
import { useSeriesQuery } from '../../../../../src/hooks/useSeriesQuery';

/** Charts type in the viewed member's unit, with their target. */
export default function BiometricChartCard({ type, initialDayCount = 90, isTitleVisible }) {
  const { member } = useViewedMember();
  const [dayCount, setDayCount] = useState(initialDayCount);
  const isBloodPressure = type === 'systolic';
  const query = useSeriesQuery(type, dayCount);
  const diastolicQuery = useSeriesQuery('diastolic', dayCount, { isEnabled: isBloodPressure });
  const unit = getBiometricUnit(type, member.units);
  const target = findBiometricTarget(type, member, query.data?.items.at(-1)?.value);

  const convertPoints = (series) =>
    (series?.items ?? []).map(({ date, value }) => ({ date, value: toDisplayValue(value, unit) }));

  return (
    <ChartCard
      key={type}
      title={BIOMETRIC_DEFINITIONS[type].label}
      isTitleVisible={isTitleVisible}
      query={query}
      points={convertPoints(query.data)}
      secondaryPoints={isBloodPressure ? convertPoints(diastolicQuery.data) : []}
      unitSymbol={unit.symbol}
      target={target}
      goodDirection={target && 'down'}
      dayCount={dayCount}
      onChangeDayCount={setDayCount}
    />
  );
}
