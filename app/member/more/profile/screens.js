import AssessmentScreen from './AssessmentScreen';
import AssessmentsScreen from './AssessmentsScreen';
import MedicationsScreen from './MedicationsScreen';
import ProfileEditScreen from './ProfileEditScreen';
import ProfileSectionScreen from './ProfileSectionScreen';

export const PROFILE_SCREENS = {
  Assessment: AssessmentScreen,
  Assessments: AssessmentsScreen,
  Medications: MedicationsScreen,
  ProfileEdit: ProfileEditScreen,
  ProfileSection: ProfileSectionScreen,
};
