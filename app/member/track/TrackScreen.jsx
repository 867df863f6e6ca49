import ActivitySegment from './activity/ActivitySegment';
import BiometricsSegment from './biometrics/BiometricsSegment';
import TrackLayout from './components/TrackLayout';
import FoodSegment from './food/FoodSegment';
import LabsSegment from './labs/LabsSegment';

const SEGMENT_COMPONENTS = {
  biometrics: BiometricsSegment,
  food: FoodSegment,
  activity: ActivitySegment,
  labs: LabsSegment,
};

export default function TrackScreen({ route }) {
  const Segment = SEGMENT_COMPONENTS[route.params.segment];
  return <Segment Layout={TrackLayout} />;
}
