export function createFakeNotifications() {
  const scheduledById = new Map();
  let isPermissionGranted = true;
  let tapListener = null;
  let pendingTapId = null;

  function deliverPendingTap() {
    if (tapListener && pendingTapId) {
      tapListener(pendingTapId);
      pendingTapId = null;
    }
  }

  return {
    checkPermission: async () => isPermissionGranted,
    requestPermission: async () => isPermissionGranted,
    scheduleNotification: async (notification) => scheduledById.set(notification.id, notification),
    cancelNotification: async (id) => scheduledById.delete(id),
    cancelAllNotifications: async () => scheduledById.clear(),

    subscribeToTaps(listener) {
      tapListener = listener;
      deliverPendingTap();
      return () => {
        tapListener = null;
      };
    },

    listScheduledNotifications: () => [...scheduledById.values()],

    setIsPermissionGranted(value) {
      isPermissionGranted = value;
    },

    /** A tap while the app is closed is delivered when it starts. */
    tapNotification(id) {
      pendingTapId = id;
      deliverPendingTap();
    },
  };
}
