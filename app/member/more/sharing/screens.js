import DataExportScreen from './DataExportScreen';
import DoctorSummaryScreen from './DoctorSummaryScreen';

export const SHARING_SCREENS = {
  DataExport: DataExportScreen,
  DoctorSummary: DoctorSummaryScreen,
};
