import LabReportScreen from './LabReportScreen';
import LabResultScreen from './LabResultScreen';
import LabUploadScreen from './LabUploadScreen';

export const LAB_SCREENS = {
  LabReport: LabReportScreen,
  LabResult: LabResultScreen,
  LabUpload: LabUploadScreen,
};
