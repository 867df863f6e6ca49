import { randomUUID } from 'node:crypto';

import { sortNewestFirst } from '../memoryRows.js';

const PAIRED_TYPES = { systolic: 'diastolic', diastolic: 'systolic' };

export function createMemoryAlertRepository(database) {
  const alerts = database.getTable('alerts');
  const biometrics = database.getTable('biometrics');

  function toUrgentReading({ memberId, type, value, measuredAt }) {
    const paired = biometrics.listRows({ memberId, type: PAIRED_TYPES[type], measuredAt }).at(-1);
    return { type, value, measuredAt, pairedValue: paired?.value ?? null };
  }

  function attachUrgentReadings(alert) {
    const rows = sortNewestFirst(biometrics.listRows({ alertId: alert.id }), 'measuredAt');
    return { ...alert, urgentReadings: rows.map(toUrgentReading) };
  }

  return {
    async findOpenAlert(memberId, kind) {
      return alerts.findRow({ memberId, kind, resolvedAt: null });
    },

    async listOpenAlerts(memberId) {
      return alerts
        .listRows({ memberId, resolvedAt: null })
        .sort((first, second) => first.kind.localeCompare(second.kind))
        .map(attachUrgentReadings);
    },

    async resolveAlert(memberId, id, resolvedAt) {
      alerts.updateRows({ memberId, id, resolvedAt: null }, { resolvedAt });
      const alert = alerts.findRow({ memberId, id });
      return alert && attachUrgentReadings(alert);
    },

    async insertAlert(memberId, alert) {
      return alerts.insertRow({ id: randomUUID(), memberId, ...alert, resolvedAt: null });
    },

    async setReadingAlert(memberId, readingId, alertId) {
      biometrics.updateRows({ memberId, id: readingId }, { alertId });
    },

    async deleteAlertsWithoutReadings(memberId) {
      for (const { id } of alerts.listRows({ memberId })) {
        if (!biometrics.findRow({ alertId: id })) {
          alerts.deleteRows({ id });
        }
      }
    },
  };
}
