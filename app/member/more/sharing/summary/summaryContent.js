import { formatFullDate } from './summaryFormat';
import {
  buildActivitySection,
  buildBloodPressureSection,
  buildLabsSection,
  buildReadingsSection,
} from './tableSections';
import { buildTrendsSection } from './trendsSection';
import { formatHeight } from '../../../../../domain/height';
import { calculateAge, CONDITION_LABELS, SEX_LABELS } from '../../../../../domain/profile';
import { formatCount } from '../../../../../src/utils/textFormat';

const FOOTER =
  'From the Fourfold app. These details come from the patient, their devices or their coach, and have not been checked by a clinician. Medication doses are not recorded.';

function listProfileDetails({ birthDate, sex, heightCm, smoker, units }, date) {
  const details = [
    birthDate && `Born ${formatFullDate(birthDate)} (age ${calculateAge(birthDate, date)})`,
    sex && `Sex: ${SEX_LABELS[sex]}`,
    heightCm && `Height: ${formatHeight(heightCm, units)}`,
    smoker !== null && (smoker ? 'Smoker' : 'Non-smoker'),
  ];
  return details.filter(Boolean);
}

function buildConditionsSection({ conditions }) {
  return {
    title: 'Conditions',
    kind: 'list',
    items: conditions.map((condition) => CONDITION_LABELS[condition]),
    emptyText: 'None reported',
  };
}

function buildMedicationsSection({ medicationNames, medicationCount }) {
  const omittedCount = medicationCount - medicationNames.length;
  return {
    title: 'Medications',
    kind: 'list',
    items: medicationNames,
    emptyText: 'None reported',
    note: omittedCount > 0 ? `Not shown: ${formatCount(omittedCount, 'other medication')}.` : null,
  };
}

/**
 * Returns all that the preview and the PDF show, in the member's units. A section is
 * { title, kind, items, emptyText, note }. Its items are strings for kind 'list', rows of
 * [label, value, date, detail] for 'table', and charts for 'charts'.
 */
export function buildSummaryContent(summary, member) {
  return {
    title: `Health summary, ${formatFullDate(summary.date)}`,
    name: member.displayName ?? member.email,
    profileDetails: listProfileDetails(member, summary.date),
    sections: [
      buildConditionsSection(member),
      buildMedicationsSection(summary),
      buildReadingsSection(summary, member),
      buildBloodPressureSection(summary, member.units),
      buildLabsSection(summary, member.units),
      buildActivitySection(summary),
      // Last, so that a page usually breaks between titled charts and not inside a table.
      buildTrendsSection(summary, member.units),
    ],
    footer: FOOTER,
  };
}
