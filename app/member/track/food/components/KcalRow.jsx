import ListRow from '../../../../../src/components/ListRow';
import Text from '../../../../../src/components/Text';
import { formatKcal } from '../foodFormat';

export default function KcalRow({ kcal, ...props }) {
  return (
    <ListRow
      {...props}
      detail={
        <Text variant="secondary" tone="text" isBold>
          {formatKcal(kcal)}
        </Text>
      }
      trailing={null}
    />
  );
}
