import { createContext, useContext } from 'react';

import { useAccount } from '../hooks/useAccount';

/** Coach mode provides the Member whose records the components below it show. */
export const ViewedMemberContext = createContext(null);

/** memberId is the API's query parameter: undefined when members view their own records. */
export function useViewedMember() {
  const account = useAccount();
  const coachedMember = useContext(ViewedMemberContext);
  return { member: coachedMember ?? account, memberId: coachedMember?.id, isOwner: !coachedMember };
}
