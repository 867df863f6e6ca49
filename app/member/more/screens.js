import AboutScreen from './AboutScreen';
import AccessLogScreen from './AccessLogScreen';
import DeleteAccountScreen from './DeleteAccountScreen';
import UnitsScreen from './UnitsScreen';
import PrivacyNoticeScreen from '../../auth/PrivacyNoticeScreen';

export const MORE_SCREENS = {
  About: AboutScreen,
  AccessLog: AccessLogScreen,
  DeleteAccount: DeleteAccountScreen,
  PrivacyNotice: PrivacyNoticeScreen,
  Units: UnitsScreen,
};
