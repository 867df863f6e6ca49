import { useState } from 'react';

import Button from '../../../../../src/components/Button';
import Card from '../../../../../src/components/Card';
import SubmitButton from '../../../../../src/components/SubmitButton';
import Text from '../../../../../src/components/Text';
import { useServices } from '../../../../../src/context/ServicesContext';
import { useAnnouncement } from '../../../../../src/hooks/useAnnouncement';
import { useApiMutation } from '../../../../../src/hooks/useApiMutation';
import { useFeedback } from '../../../../../src/hooks/useFeedback';

/** The code is fetched on request and held in component state, so it never reaches the cache. */
export default function OfferCode({ offerId }) {
  const { api, clipboard } = useServices();
  const { showToast } = useFeedback();
  const [code, setCode] = useState(null);
  const revealMutation = useApiMutation(() => api.offers.getOfferCode(offerId), {
    hasInlineError: true,
    messagesByCode: { not_found: 'Sorry, this offer has ended.' },
    onSuccess: (response) => setCode(response.code),
  });
  useAnnouncement(code && `Your code is ${code}`);

  async function copyCode() {
    try {
      await clipboard.copyText(code);
      showToast('Code copied');
    } catch {
      showToast('We could not copy the code. Please note it down.', { isError: true });
    }
  }

  if (code === null) {
    return (
      <SubmitButton
        label="Reveal code"
        icon="eye"
        mutation={revealMutation}
        onPress={revealMutation.mutate}
      />
    );
  }
  return (
    <>
      <Card isSelected>
        <Text variant="heading" isCentered selectable>
          {code}
        </Text>
      </Card>
      <Button label="Copy code" icon="copy" onPress={copyCode} />
    </>
  );
}
