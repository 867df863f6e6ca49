import { useState } from 'react';

import AssessmentStep from './components/AssessmentStep';
import MedicationsStep from './components/MedicationsStep';
import ProfileSectionStep from './components/ProfileSectionStep';
import { useProfileStepSync } from './useProfileStepSync';
import { useServices } from '../../src/context/ServicesContext';
import { useAccount } from '../../src/hooks/useAccount';
import { useAreDraftsLoaded } from '../../src/hooks/useDrafts';

const STEPS = [
  { Component: ProfileSectionStep, sectionName: 'basics' },
  { Component: ProfileSectionStep, sectionName: 'healthHistory' },
  { Component: MedicationsStep },
  { Component: ProfileSectionStep, sectionName: 'goals' },
  { Component: AssessmentStep, kind: 'nutrition' },
  { Component: AssessmentStep, kind: 'lifestyle' },
];

/** Opens at the first incomplete step. Saving the last one makes RootNavigator show Home. */
export default function ProfileBuilderScreen() {
  const { session } = useServices();
  const { profileStep } = useAccount();
  const areDraftsLoaded = useAreDraftsLoaded();
  const [selectedStepNumber, setSelectedStepNumber] = useState(null);
  useProfileStepSync();

  const stepNumber = selectedStepNumber ?? profileStep + 1;
  const { Component, ...stepProps } = STEPS[stepNumber - 1];
  const step = {
    number: stepNumber,
    // The server never lowers profileStep, so saving an earlier step again loses no progress.
    saveProgress: (changes) => session.updateProfile({ ...changes, profileStep: stepNumber }),
    openPreviousStep: () => setSelectedStepNumber(stepNumber - 1),
    openNextStep: () => setSelectedStepNumber(stepNumber + 1),
  };

  return areDraftsLoaded && <Component key={stepNumber} step={step} {...stepProps} />;
}
