import { useNavigation, useRoute } from '@react-navigation/native';

import Screen from '../../../../src/components/Screen';
import SegmentedControl from '../../../../src/components/SegmentedControl';

const SEGMENT_OPTIONS = [
  { value: 'messages', label: 'Messages' },
  { value: 'recommendations', label: 'Recommendations' },
  { value: 'programmes', label: 'Programmes' },
];

/** The Coach tab's frame around a segment. Coach mode passes the segments a Layout of its own. */
export default function CoachLayout({ query, children }) {
  const navigation = useNavigation();
  const route = useRoute();

  return (
    <Screen
      title="Coach"
      query={query}
      isScrollable={false}
      toolbar={
        <SegmentedControl
          label="Coaching section"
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
