import { useState } from 'react';

import { useServices } from '../context/ServicesContext';

/** Returns one id for the life of a form, so that saving again after a timeout adds no second record. */
export function useRecordId(existingId) {
  const { crypto } = useServices();
  const [recordId] = useState(() => existingId ?? crypto.generateId());
  return recordId;
}
