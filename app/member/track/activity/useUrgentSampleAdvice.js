import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { formatReading } from '../../../../domain/biometrics';
import { findUrgentAdvice, isRecentEnoughForAlert } from '../../../../domain/urgentReadings';
import { useServices } from '../../../../src/context/ServicesContext';
import { useAccount } from '../../../../src/hooks/useAccount';
import { useIsInForeground, useTodayDate } from '../../../../src/hooks/useDeviceState';
import { formatDayAndTime } from '../../../../src/utils/dateFormat';
import { useReadingDialogs } from '../biometrics/useReadingDialogs';

function selectUnadvisedSample({ connection }) {
  const sample = connection?.latestUrgentSample;
  return sample && sample.sampleId !== connection.advisedSampleId ? sample : null;
}

/** Shows the advice for the latest urgent imported reading once, if it is still recent. */
export function useUrgentSampleAdvice() {
  const { clock, healthSync } = useServices();
  const account = useAccount();
  const isInForeground = useIsInForeground();
  const todayDate = useTodayDate();
  const { showUrgentAdvice } = useReadingDialogs();
  const sample = useStore(healthSync.store, selectUnadvisedSample);

  const showAdvice = useEffectEvent(() => {
    const advice = findUrgentAdvice(sample);
    const readingText = formatReading(sample, account.units);
    const timeText = formatDayAndTime(sample.measuredAt, todayDate);
    const introduction = `Your device recorded ${readingText} (${timeText}). If that may still be the case:`;
    healthSync.markSampleAdvised(sample.sampleId);
    showUrgentAdvice({ ...advice, steps: [introduction, ...advice.steps] });
  });

  useEffect(() => {
    if (sample && isInForeground && isRecentEnoughForAlert(sample, clock.now())) {
      showAdvice();
    }
  }, [clock, isInForeground, sample]);
}
