import { useStore } from 'zustand';

import SegmentedControl from './SegmentedControl';
import { useServices } from '../context/ServicesContext';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Match phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export default function AppearanceSelect() {
  const { appearance, setAppearance } = useStore(useServices().appearanceStore);

  return (
    <SegmentedControl
      label="Appearance"
      options={APPEARANCE_OPTIONS}
      value={appearance}
      onChange={setAppearance}
    />
  );
}
