import { useState } from 'react';

import MemberListHeader from './components/MemberListHeader';
import MemberRow from './components/MemberRow';
import NoMembers from './components/NoMembers';
import { useMemberListQuery } from './useMemberListQuery';
import { MEMBER_FILTERS } from '../../../domain/memberList';
import ChipSelect from '../../../src/components/ChipSelect';
import SearchField from '../../../src/components/form/SearchField';
import PagedList from '../../../src/components/PagedList';
import Screen from '../../../src/components/Screen';

const FILTER_LABELS = {
  all: 'All',
  alerts: 'Alerts',
  unread: 'Unread',
  labs: 'Labs',
  inactive: 'Inactive',
};

function listFilterOptions(counts) {
  return MEMBER_FILTERS.map((filter) => {
    const label = FILTER_LABELS[filter];
    return {
      value: filter,
      label: counts && filter !== 'all' ? `${label} ${counts[filter]}` : label,
    };
  });
}

/** A member whose priority drops between two requests arrives in both pages. */
function removeDuplicates(members = []) {
  return [...new Map(members.map((member) => [member.id, member])).values()];
}

export default function MemberListScreen() {
  const [filter, setFilter] = useState('all');
  const [searchText, setSearchText] = useState('');
  const query = useMemberListQuery({ filter, searchText });
  // The cached full list keeps the counts on screen while a new filter or search loads.
  const fullListQuery = useMemberListQuery({ filter: 'all', searchText: '', isEnabled: false });
  const counts = (query.data ?? fullListQuery.data)?.counts;

  return (
    <Screen
      header={<MemberListHeader counts={counts} />}
      query={query}
      isScrollable={false}
      toolbar={
        <>
          <SearchField label="Search members" onSearch={setSearchText} />
          <ChipSelect
            label="Filter members"
            options={listFilterOptions(counts)}
            value={filter}
            onChange={setFilter}
            isScrollable
          />
        </>
      }
    >
      <PagedList
        key={query.cacheKey}
        query={query}
        items={removeDuplicates(query.data?.items)}
        isGrouped={false}
        emptyState={<NoMembers filter={filter} searchText={searchText} />}
        renderItem={(member) => <MemberRow member={member} />}
      />
    </Screen>
  );
}
