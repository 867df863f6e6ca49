import { useNavigation } from '@react-navigation/native';

import CurrentProgramme from './CurrentProgramme';
import MemberLayout from './MemberLayout';
import Button from '../../../../src/components/Button';
import Section from '../../../../src/components/Section';
import RecommendationsSegment from '../../../member/coach/recommendations/RecommendationsSegment';

export default function PlanSegment() {
  const navigation = useNavigation();

  return (
    <RecommendationsSegment
      Layout={MemberLayout}
      header={
        <>
          <Section title="Programme">
            <CurrentProgramme />
            <Button
              label="See all programmes"
              variant="text"
              onPress={() => navigation.navigate('MemberProgrammes')}
            />
          </Section>
          <Section title="Recommendations" />
        </>
      }
    />
  );
}
