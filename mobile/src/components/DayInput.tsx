import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { dayOnDevice, formatDay } from '../format/times';
import { useColors, useScheme } from '../theme';
import type { DayInputProps } from './dayInputProps';
import { PickerField } from './PickerField';

export function DayInput({ label, value, onChange, earliest, isWrong }: DayInputProps) {
  const colors = useColors();
  const scheme = useScheme();
  const [isOpen, setOpen] = useState(false);

  function toggle(): void {
    Keyboard.dismiss();
    setOpen(!isOpen);
  }

  return (
    <>
      <PickerField
        label={label}
        hidesLabel
        icon="calendar-outline"
        value={value ? formatDay(value) : undefined}
        placeholder="Choose a date"
        isWrong={isWrong}
        onPress={toggle}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          themeVariant={scheme}
          accentColor={colors.primary.ink}
          value={parseISO(value || (earliest ?? dayOnDevice(new Date())))}
          minimumDate={earliest ? parseISO(earliest) : undefined}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            setOpen(false);
            onChange(dayOnDevice(date));
          }}
        />
      )}
    </>
  );
}
