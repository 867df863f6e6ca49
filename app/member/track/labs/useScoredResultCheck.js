import { isWithinLimits } from '../../../../domain/biometrics';
import { getUnit, toStoredValue } from '../../../../domain/units';
import { findUrgentAdvice } from '../../../../domain/urgentReadings';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';
import { describeLimits } from '../biometrics/readingForm';
import { useReadingDialogs } from '../biometrics/useReadingDialogs';

/**
 * Returns checkScoredResult, which applies the reading form's unit question, urgent advice and
 * limits. It resolves to the unit to save with, or to null when the value must not be saved.
 */
export function useScoredResultCheck(onValueError) {
  const { isOwner } = useViewedMember();
  const { resolveUnit, showUrgentAdvice } = useReadingDialogs();

  return async function checkScoredResult({ type, measure }, enteredValue, units) {
    const unit = await resolveUnit(type, enteredValue, getUnit(measure, units));
    if (!unit) {
      return null;
    }
    const value = toStoredValue(enteredValue, unit);
    const advice = findUrgentAdvice({ type, value });
    if (advice && isOwner) {
      // Not awaited, so that the save does not wait for the dialog to close.
      showUrgentAdvice(advice);
    }
    if (!isWithinLimits(type, value)) {
      onValueError(describeLimits(type, unit));
      return null;
    }
    return unit;
  };
}
