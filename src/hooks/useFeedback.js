import { useServices } from '../context/ServicesContext';

export function useFeedback() {
  const { showToast, showDialog, confirmAction } = useServices().feedbackStore.getState();
  return { showToast, showDialog, confirmAction };
}
