export function useForegroundSync() {}
