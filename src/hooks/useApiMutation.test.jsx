import { act, renderHook } from '@testing-library/react-native';

import { useApiMutation } from './useApiMutation';
import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { ServicesContext } from '../context/ServicesContext';
import { ApiError, SESSION_ENDED } from '../services/api/ApiError';
import { createServices } from '../services/createServices';

let services;

beforeEach(() => {
  services = createServices({ ...createFakeAdapters(), clock: createFakeClock() });
});

function renderMutation(sendRequest, options) {
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  return renderHook(() => useApiMutation(sendRequest, options), { wrapper }).result.current;
}

test('mutate rejects with an exception thrown by onSuccess', async () => {
  const { mutate } = renderMutation(async () => {}, {
    onSuccess() {
      throw new Error('onSuccess failed');
    },
  });

  await act(() => expect(mutate()).rejects.toThrow('onSuccess failed'));
});

test('a response that arrives after sign-out shows no toast', async () => {
  const { mutate } = renderMutation(() => Promise.reject(new ApiError(SESSION_ENDED)));

  await act(() => mutate());

  expect(services.feedbackStore.getState().toast).toBeNull();
});
