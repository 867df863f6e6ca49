import moment from 'moment';
import { StyleSheet, View } from 'react-native';

import Card from '../../../../../src/components/Card';
import ChipSelect from '../../../../../src/components/ChipSelect';
import Field from '../../../../../src/components/form/Field';
import PickerField from '../../../../../src/components/form/PickerField';
import SwitchRow from '../../../../../src/components/SwitchRow';
import { SPACE } from '../../../../../src/constants/layout';
import { useTodayDate } from '../../../../../src/hooks/useDeviceState';
import { formatTime } from '../../../../../src/utils/dateFormat';

const ROW_PROPS_BY_REMINDER_ID = {
  check_in: { title: 'Daily check-in', icon: 'sunny', tone: 'accent' },
  weigh_in: { title: 'Weigh-in', icon: 'scale', tone: 'primary' },
  blood_pressure: { title: 'Blood pressure', icon: 'heart', tone: 'warning' },
  programme_task: { title: 'Programme task', icon: 'checkbox', tone: 'success' },
  weekly_review: { title: 'Weekly review', icon: 'calendar', tone: 'primary' },
};

const WEEKDAY_OPTIONS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map((label, index) => ({
  value: index + 1,
  label,
}));

function describeSchedule({ isEnabled, isoWeekday }, time) {
  if (!isEnabled) {
    return 'Off';
  }
  const dayText = isoWeekday === null ? 'day' : moment(time).isoWeekday(isoWeekday).format('dddd');
  return `Every ${dayText} at ${formatTime(time)}`;
}

export default function ReminderCard({ reminder, isDisabled, onChange }) {
  const { id, isEnabled, isoWeekday, hour, minute } = reminder;
  const rowProps = ROW_PROPS_BY_REMINDER_ID[id];
  const time = moment(useTodayDate()).set({ hour, minute }).toDate();

  return (
    <Card hasPadding={false}>
      <SwitchRow
        {...rowProps}
        subtitle={describeSchedule(reminder, time)}
        isOn={isEnabled}
        isDisabled={isDisabled}
        onChange={(value) => onChange({ ...reminder, isEnabled: value })}
      />
      {isEnabled && (
        <View style={styles.schedule}>
          {isoWeekday !== null && (
            <Field label="Day">
              <ChipSelect
                label={`${rowProps.title} day`}
                options={WEEKDAY_OPTIONS}
                value={isoWeekday}
                isDisabled={isDisabled}
                onChange={(value) => onChange({ ...reminder, isoWeekday: value })}
              />
            </Field>
          )}
          <PickerField
            label="Time"
            mode="time"
            value={time}
            onChange={(value) =>
              onChange({ ...reminder, hour: value.getHours(), minute: value.getMinutes() })
            }
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  schedule: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
