import { hash } from 'node:crypto';

import {
  BLOOD_PRESSURE_PANEL,
  buildMedicationConcept,
  CODES_BY_METRIC,
  LABORATORY,
  UNKNOWN_VALUE_REASON,
} from './fhirCodes.js';
import { SOURCE_LABELS } from '../../../../domain/doctorSummary.js';
import { toLabReading } from '../../../../domain/labs.js';
import { roundTo } from '../../../../domain/numbers.js';

// FHIR forbids null, so an absent element is undefined here, which JSON.stringify omits.

// Removes the long fraction that a unit conversion leaves.
const QUANTITY_DECIMAL_COUNT = 4;

export function toFullUrl(resourceId) {
  return `urn:uuid:${resourceId}`;
}

/**
 * Returns a name-based UUID (version 8) that is the same in every export. A record's own id is
 * chosen by the client, and is unique only within one member's rows of one table.
 */
function deriveResourceId(member, recordKey) {
  const hexDigest = hash('sha256', `${member.id}/${recordKey}`);
  return hexDigest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

function buildQuantity(metric, value) {
  return { value: roundTo(value, QUANTITY_DECIMAL_COUNT), ...CODES_BY_METRIC[metric].unitFields };
}

function buildCodedValue(metric, value) {
  const { category, code } = CODES_BY_METRIC[metric];
  return { category, code, valueQuantity: buildQuantity(metric, value) };
}

function buildUncodedValue({ test, value, unit }) {
  return {
    category: LABORATORY,
    code: { text: test },
    valueQuantity: { value, unit: unit ?? undefined },
  };
}

/** HL7's blood pressure profile requires both components, so a missing one gives a reason. */
function buildPanelValue(valuesByType) {
  const component = ['systolic', 'diastolic'].map((type) => {
    const { code } = CODES_BY_METRIC[type];
    return valuesByType[type] === undefined
      ? { code, dataAbsentReason: UNKNOWN_VALUE_REASON }
      : { code, valueQuantity: buildQuantity(type, valuesByType[type]) };
  });
  return { component, ...BLOOD_PRESSURE_PANEL };
}

function buildReadingValue({ type, value, diastolic }) {
  switch (type) {
    case 'systolic':
      return buildPanelValue({ systolic: value, diastolic: diastolic?.value });
    case 'diastolic':
      return buildPanelValue({ diastolic: value });
    default:
      return buildCodedValue(type, value);
  }
}

function buildObservation(member, recordKey, elements) {
  return {
    resourceType: 'Observation',
    id: deriveResourceId(member, recordKey),
    status: 'final',
    subject: { reference: toFullUrl(member.id) },
    ...elements,
  };
}

export function buildPatient(member) {
  return {
    resourceType: 'Patient',
    id: member.id,
    name: member.displayName ? [{ text: member.displayName }] : undefined,
    telecom: [{ system: 'email', value: member.email }],
    gender: member.sex ?? undefined,
    birthDate: member.birthDate ?? undefined,
  };
}

export function buildMedicationStatement(member, medication) {
  return {
    resourceType: 'MedicationStatement',
    id: deriveResourceId(member, `medication/${medication.id}`),
    status: 'active',
    medicationCodeableConcept: buildMedicationConcept(medication),
    subject: { reference: toFullUrl(member.id) },
    dateAsserted: medication.addedAt,
    informationSource: { reference: toFullUrl(member.id) },
  };
}

/** The profile's height has no date of its own, and HL7's vital signs profile requires one. */
export function buildHeightObservation(member, exportDate) {
  return buildObservation(member, 'height', {
    effectiveDateTime: exportDate,
    note: [{ text: 'Self-reported height on the date of this export' }],
    ...buildCodedValue('height_cm', member.heightCm),
  });
}

export function buildReadingObservation(member, reading) {
  return buildObservation(member, `reading/${reading.id}`, {
    effectiveDateTime: reading.measuredAt,
    note: [{ text: SOURCE_LABELS[reading.source] }],
    ...buildReadingValue(reading),
  });
}

export function buildLabObservation(member, labResult) {
  const reading = toLabReading(labResult);
  return buildObservation(member, `lab/${labResult.id}`, {
    effectiveDateTime: labResult.takenAt,
    ...(reading ? buildCodedValue(reading.type, reading.value) : buildUncodedValue(labResult)),
  });
}

export function buildStepsObservation(member, { date, value }) {
  return buildObservation(member, `steps/${date}`, {
    effectiveDateTime: date,
    ...buildCodedValue('steps', value),
  });
}
