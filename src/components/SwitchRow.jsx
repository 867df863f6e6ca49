import { Switch } from 'react-native-paper';

import ListRow from './ListRow';

export default function SwitchRow({ title, isOn, isDisabled = false, onChange, ...props }) {
  return (
    <ListRow
      title={title}
      trailing={
        <Switch
          accessible
          aria-label={title}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
        />
      }
      {...props}
    />
  );
}
