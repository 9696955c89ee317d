import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { formatDate, istDate } from '#domain/basics/time.js';
import { colors } from '../../constants/theme';
import { serverNow } from '../../services/serverClock';
import { Button } from './Button';
import { InputButton } from './InputButton';
import { Sheet } from './Sheet';

// The native calendars work in the phone's own zone, so days go in and come out as local dates.
const toLocal = (day) => (day ? parseISO(day) : undefined);
const toDay = (local) => lightFormat(local, 'yyyy-MM-dd');

/** Picks a calendar day. `value`, `min` and `max` are `YYYY-MM-DD`. */
export function DateInput({ label, value, onChange, min, max, isInvalid }) {
  const [isOpen, setIsOpen] = useState(false);
  const shown = value || istDate(serverNow());
  const calendar = {
    mode: 'date',
    value: toLocal(shown),
    minimumDate: toLocal(min),
    maximumDate: toLocal(max),
    onValueChange: (event, picked) => onChange(toDay(picked)),
  };
  return (
    <>
      <InputButton
        {...{ label, isInvalid }}
        text={value ? formatDate(value) : undefined}
        placeholder="Choose a date"
        icon="calendar"
        onPress={() =>
          Platform.OS === 'android' ? DateTimePickerAndroid.open(calendar) : setIsOpen(true)
        }
      />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <DateTimePicker
          {...calendar}
          display="inline"
          themeVariant="light"
          accentColor={colors.brand}
          style={{ alignSelf: 'center' }}
        />
        <Button
          title="Done"
          onPress={() => {
            onChange(shown);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
