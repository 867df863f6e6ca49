import { randomUUID } from 'node:crypto';

export function createMemoryAlertRepository(database) {
  const alerts = database.getTable('alerts');
  const biometrics = database.getTable('biometrics');

  return {
    async findOpenAlert(memberId, kind) {
      return alerts.findRow({ memberId, kind, resolvedAt: null });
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
