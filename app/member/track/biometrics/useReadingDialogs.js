import { useNavigation } from '@react-navigation/native';

import { findAcceptingUnit, isWithinLimits } from '../../../../domain/biometrics';
import { toStoredValue } from '../../../../domain/units';
import { useFeedback } from '../../../../src/hooks/useFeedback';

export function useReadingDialogs() {
  const navigation = useNavigation();
  const { showDialog } = useFeedback();

  /**
   * Resolves to the unit of enteredValue. It asks only when unit refuses the value and the other
   * unit accepts it, and resolves to null when the question is dismissed.
   */
  async function resolveUnit(type, enteredValue, unit) {
    const acceptingUnit = findAcceptingUnit(type, enteredValue);
    if (!acceptingUnit || isWithinLimits(type, toStoredValue(enteredValue, unit))) {
      return unit;
    }
    return showDialog({
      title: `Did you mean ${acceptingUnit.symbol}?`,
      message: `${enteredValue} would be very unusual in ${unit.symbol}. Please check the unit on your device or report.`,
      choices: [
        { label: `Yes, ${acceptingUnit.symbol}`, value: acceptingUnit },
        { label: `No, ${unit.symbol}`, value: unit, variant: 'secondary' },
      ],
    });
  }

  /** advice is an entry of URGENT_ADVICE. */
  async function showUrgentAdvice(advice) {
    const needsHelpPage = await showDialog({
      title: advice.title,
      message: advice.steps.join('\n\n'),
      choices: [
        { label: 'Get urgent help', value: true, variant: 'danger' },
        { label: 'Close', value: false, variant: 'secondary' },
      ],
    });
    if (needsHelpPage) {
      navigation.navigate('UrgentHelp');
    }
  }

  return { resolveUnit, showUrgentAdvice };
}
