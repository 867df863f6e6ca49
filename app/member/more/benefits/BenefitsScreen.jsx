import OfferEndBadge from './components/OfferEndBadge';
import { useValidOffers } from './useValidOffers';
import EmptyState from '../../../../src/components/EmptyState';
import ListRow from '../../../../src/components/ListRow';
import PagedList from '../../../../src/components/PagedList';
import Screen from '../../../../src/components/Screen';

export default function BenefitsScreen({ navigation }) {
  const { query, offers } = useValidOffers();

  return (
    <Screen title="Benefits" subtitle="Offers from our partners" query={query} isScrollable={false}>
      <PagedList
        query={query}
        items={offers}
        emptyState={
          <EmptyState
            icon="gift"
            tone="warning"
            title="No offers right now"
            message="New ones will appear here, so look again soon."
          />
        }
        renderItem={(offer) => (
          <ListRow
            icon="gift"
            tone="warning"
            title={offer.title}
            subtitle={offer.partner}
            onPress={() => navigation.navigate('OfferDetail', { offerId: offer.id })}
          >
            <OfferEndBadge offer={offer} />
          </ListRow>
        )}
      />
    </Screen>
  );
}
