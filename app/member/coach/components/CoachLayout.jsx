import { useNavigation, useRoute } from '@react-navigation/native';

import Screen from '../../../../src/components/Screen';
import SegmentedControl from '../../../../src/components/SegmentedControl';
import { useIsKeyboardVisible } from '../../../../src/hooks/useIsKeyboardVisible';

const SEGMENT_OPTIONS = [
  { value: 'messages', label: 'Messages' },
  { value: 'recommendations', label: 'Recommendations' },
  { value: 'programmes', label: 'Programmes' },
];

/** The Coach tab's frame around a segment. Coach mode passes the segments a Layout of its own. */
export default function CoachLayout({ query, children }) {
  const navigation = useNavigation();
  const route = useRoute();
  // With the keyboard open, a small phone has no room for both the control and the thread.
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <Screen
      title="Coach"
      query={query}
      isScrollable={false}
      toolbar={
        !isKeyboardVisible && (
          <SegmentedControl
            label="Coaching section"
            options={SEGMENT_OPTIONS}
            value={route.params.segment}
            onChange={(segment) => navigation.setParams({ segment })}
          />
        )
      }
    >
      {children}
    </Screen>
  );
}
