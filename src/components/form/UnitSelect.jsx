import { CONVERTIBLE_MEASURES, getUnit, UNITS_BY_MEASURE } from '../../../domain/units';
import SegmentedControl from '../SegmentedControl';

/** Chooses the unit of measure and calls onChange with the updated units. Hidden for a single unit. */
export default function UnitSelect({ label, measure, units, onChange }) {
  if (!CONVERTIBLE_MEASURES.includes(measure)) {
    return null;
  }
  const options = UNITS_BY_MEASURE[measure].map(({ symbol }) => ({
    value: symbol,
    label: measure === 'height' && symbol === 'in' ? 'feet and inches' : symbol,
  }));

  return (
    <SegmentedControl
      label={label}
      options={options}
      value={getUnit(measure, units).symbol}
      onChange={(symbol) => onChange({ ...units, [measure]: symbol })}
    />
  );
}
