import { useEffect, useRef, useState } from 'react';

import Chip from './Chip';
import ChipRow from './ChipRow';

// Leaves the end of the previous chip in view, which shows that the row scrolls.
const SCROLL_MARGIN = 48;

/** Chooses one of options, each { value, label }. label names the group for screen readers. */
export default function ChipSelect({ label, options, value, onChange, isScrollable, isDisabled }) {
  const scrollViewRef = useRef(null);
  const [offsetsByValue, setOffsetsByValue] = useState({});
  const selectedOffset = offsetsByValue[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  function storeOffset(optionValue, offset) {
    setOffsetsByValue((offsets) => ({ ...offsets, [optionValue]: offset }));
  }

  return (
    <ChipRow
      role="radiogroup"
      aria-label={label}
      isScrollable={isScrollable}
      scrollViewRef={scrollViewRef}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          isDisabled={isDisabled}
          onLayout={({ nativeEvent }) => storeOffset(option.value, nativeEvent.layout.x)}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
