import { findScoredTest } from '../../../../domain/labs';
import { getUnit } from '../../../../domain/units';
import { useServices } from '../../../../src/context/ServicesContext';
import { useViewedMember } from '../../../../src/context/ViewedMemberContext';
import { useRecordId } from '../../../../src/hooks/useRecordId';

/** The writes of one result form. */
export function useLabResultRequests(storedResult) {
  const { api, session } = useServices();
  const { member, memberId, isOwner } = useViewedMember();
  const id = useRecordId(storedResult?.id);

  /** A unit that the member chooses becomes their preference, so the result is shown as typed. */
  async function updateUnitPreference({ test, unit }) {
    const measure = findScoredTest(test)?.measure;
    const isMemberChoice = isOwner && unit !== storedResult?.unit;
    if (measure && isMemberChoice && unit !== getUnit(measure, member.units).symbol) {
      await session.updateProfile({ units: { [measure]: unit } });
    }
  }

  async function saveResult(labResult) {
    await updateUnitPreference(labResult);
    await api.labs.saveResult({ ...labResult, id }, { memberId });
  }

  return { saveResult, deleteResult: () => api.labs.deleteResult(id) };
}
