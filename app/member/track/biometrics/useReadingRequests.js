import { useRef } from 'react';

import { BIOMETRIC_DEFINITIONS, getBiometricUnit } from '../../../../domain/biometrics';
import { useServices } from '../../../../src/context/ServicesContext';
import { useAccount } from '../../../../src/hooks/useAccount';
import { useRecordId } from '../../../../src/hooks/useRecordId';

/** The writes of one reading form. Blood pressure is two records, which are saved and deleted together. */
export function useReadingRequests(storedReading) {
  const { api, session } = useServices();
  const account = useAccount();
  const id = useRecordId(storedReading?.id);
  const diastolicId = useRecordId(storedReading?.diastolic?.id);
  // A save that timed out can have stored the diastolic record.
  const mayHaveDiastolicRef = useRef(Boolean(storedReading?.diastolic));

  async function deleteDiastolic() {
    if (mayHaveDiastolicRef.current) {
      await api.biometrics.deleteReading(diastolicId);
    }
  }

  /** unit becomes the member's preference, so that the reading is shown as it was typed. */
  async function saveReading({ reading, unit }) {
    const { type, value, diastolic, measuredAt } = reading;
    if (unit !== getBiometricUnit(type, account.units)) {
      await session.updateProfile({
        units: { [BIOMETRIC_DEFINITIONS[type].measure]: unit.symbol },
      });
    }
    const readings = [{ id, type, value, measuredAt }];
    if (diastolic) {
      readings.push({ id: diastolicId, type: 'diastolic', value: diastolic.value, measuredAt });
      mayHaveDiastolicRef.current = true;
    } else {
      await deleteDiastolic();
    }
    await api.biometrics.saveReadings(readings);
  }

  async function deleteReading() {
    await deleteDiastolic();
    await api.biometrics.deleteReading(id);
  }

  return { saveReading, deleteReading };
}
