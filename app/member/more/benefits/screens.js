import BenefitsScreen from './BenefitsScreen';
import OfferDetailScreen from './OfferDetailScreen';

export const BENEFIT_SCREENS = {
  Benefits: BenefitsScreen,
  OfferDetail: OfferDetailScreen,
};
