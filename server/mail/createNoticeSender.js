/** Sends e-mail that must neither delay nor fail the request that caused it. */
export function createNoticeSender(mailer, logger) {
  const pendingDeliveries = new Set();

  return {
    /** Each notice is a { to, subject, text } with no health content. */
    sendNotices(notices) {
      for (const notice of notices) {
        const delivery = mailer
          .sendMail(notice)
          .catch((error) => logger.error({ err: error }, 'notice not sent'))
          .finally(() => pendingDeliveries.delete(delivery));
        pendingDeliveries.add(delivery);
      }
    },

    async waitForPendingNotices() {
      await Promise.all(pendingDeliveries);
    },
  };
}
