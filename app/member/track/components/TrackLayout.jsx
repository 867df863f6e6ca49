import { useNavigation, useRoute } from '@react-navigation/native';

import Button from '../../../../src/components/Button';
import Screen from '../../../../src/components/Screen';
import SegmentedControl from '../../../../src/components/SegmentedControl';
import { useIsOnline } from '../../../../src/hooks/useDeviceState';

const SEGMENT_OPTIONS = [
  { value: 'biometrics', label: 'Biometrics' },
  { value: 'food', label: 'Food' },
  { value: 'activity', label: 'Activity' },
  { value: 'labs', label: 'Labs' },
];

/** The member's frame around a segment. Coach mode passes the segments a Layout of its own. */
export default function TrackLayout({ query, onAdd, children }) {
  const navigation = useNavigation();
  const route = useRoute();
  const isOnline = useIsOnline();

  return (
    <Screen
      title="Track"
      query={query}
      isScrollable={false}
      headerAction={<Button label="Add" icon="add" isDisabled={!isOnline} onPress={onAdd} />}
      toolbar={
        <SegmentedControl
          label="What to track"
          options={SEGMENT_OPTIONS}
          value={route.params.segment}
          onChange={(segment) => navigation.setParams({ segment })}
        />
      }
    >
      {children}
    </Screen>
  );
}
