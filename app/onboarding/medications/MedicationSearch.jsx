import { useState } from 'react';

import Badge from '../../../src/components/Badge';
import SearchField from '../../../src/components/form/SearchField';
import Icon from '../../../src/components/Icon';
import ListRow from '../../../src/components/ListRow';
import Notice from '../../../src/components/Notice';
import QueryContent from '../../../src/components/QueryContent';
import RowGroup from '../../../src/components/RowGroup';
import { useServices } from '../../../src/context/ServicesContext';
import { useApiMutation } from '../../../src/hooks/useApiMutation';
import { useApiQuery } from '../../../src/hooks/useApiQuery';
import { useFeedback } from '../../../src/hooks/useFeedback';

function formatResultName({ name, matchedSynonym }) {
  return matchedSynonym ? `${name} (${matchedSynonym})` : name;
}

function ResultRow({ result, isAdded, addition }) {
  const textProps = {
    title: result.name,
    subtitle: result.matchedSynonym && `Also known as ${result.matchedSynonym}`,
  };

  if (isAdded) {
    return (
      <ListRow {...textProps} detail={<Badge tone="success" icon="checkmark" label="Added" />} />
    );
  }
  return (
    <ListRow
      {...textProps}
      aria-label={`Add ${formatResultName(result)}`}
      trailing={
        <Icon name="add-circle" size={26} tone={addition.isDisabled ? 'inputBorder' : 'primary'} />
      }
      isDisabled={addition.isDisabled}
      onPress={() => addition.mutate(result)}
    />
  );
}

export default function MedicationSearch({ addedRxcuis }) {
  const { api, haptics } = useServices();
  const { showToast } = useFeedback();
  const [searchText, setSearchText] = useState('');
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  const isSearching = searchText !== '';
  const query = useApiQuery(
    ['medicationSearch', searchText],
    () => api.medications.searchCatalogue(searchText),
    {
      isEnabled: isSearching,
      isTransient: true,
    },
  );
  const addition = useApiMutation(({ rxcui }) => api.medications.addMedication(rxcui), {
    onSuccess(_medication, result) {
      haptics.playSelection();
      showToast(`Added ${formatResultName(result)}`);
      setSearchText('');
      setSearchFieldKey((key) => key + 1);
    },
  });

  function renderResults(results) {
    if (results.length === 0) {
      return (
        <Notice
          message={`We could not find “${searchText}”. Try the active ingredient on the packet. If that is not listed either, carry on and tell your coach in a message.`}
        />
      );
    }
    return (
      <RowGroup>
        {results.map((result) => (
          <ResultRow
            key={result.rxcui}
            result={result}
            isAdded={addedRxcuis.includes(result.rxcui)}
            addition={addition}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <>
      <SearchField key={searchFieldKey} label="Search medications" onSearch={setSearchText} />
      {isSearching && (
        <QueryContent query={query} skeletonCardCount={1}>
          {renderResults}
        </QueryContent>
      )}
    </>
  );
}
