import { isOfferValid } from '../../../../domain/offers';
import { useServices } from '../../../../src/context/ServicesContext';
import { useApiQuery } from '../../../../src/hooks/useApiQuery';
import { useTodayDate } from '../../../../src/hooks/useDeviceState';

/** Returns { query, offers }. offers omits those that have ended since the response was cached. */
export function useValidOffers() {
  const { api } = useServices();
  const todayDate = useTodayDate();
  const query = useApiQuery(['offers'], api.offers.listOffers);
  const offers = query.data?.items.filter((offer) => isOfferValid(offer, todayDate)) ?? [];
  return { query, offers };
}
