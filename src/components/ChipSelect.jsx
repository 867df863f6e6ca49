import Chip from './Chip';
import ChipRow from './ChipRow';

/** Chooses one of options, each { value, label }. label names the group for screen readers. */
export default function ChipSelect({ label, options, value, onChange, isScrollable, isDisabled }) {
  return (
    <ChipRow role="radiogroup" aria-label={label} isScrollable={isScrollable}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          isDisabled={isDisabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
