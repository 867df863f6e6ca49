import ListRow from '../../../../../src/components/ListRow';
import Text from '../../../../../src/components/Text';
import { useHasLargeText } from '../../../../../src/hooks/useHasLargeText';
import { formatKcal } from '../foodFormat';

/** A ListRow with kcal at its end, or below its subtitle when text is enlarged. */
export default function KcalRow({ kcal, ...props }) {
  const hasLargeText = useHasLargeText();
  const kcalText = (
    <Text variant="secondary" tone="text" isBold>
      {formatKcal(kcal)}
    </Text>
  );

  return hasLargeText ? (
    <ListRow {...props}>{kcalText}</ListRow>
  ) : (
    <ListRow {...props} trailing={kcalText} />
  );
}
