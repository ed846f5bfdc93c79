import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { dayOnDevice, formatDay } from '../format/times';
import { useColors, useScheme } from '../theme';
import type { DayInputProps } from './dayInputProps';
import { PickerField } from './PickerField';

// The iOS calendar reports no tap on the day that it opens on, and reports every turn of its wheels.
const isInline = Platform.OS === 'ios';

export function DayInput({ label, value, onChange, earliest, isWrong }: DayInputProps) {
  const colors = useColors();
  const scheme = useScheme();
  const [isOpen, setOpen] = useState(false);
  const shownDay = value || (earliest ?? dayOnDevice(new Date()));

  function toggle(): void {
    Keyboard.dismiss();
    setOpen(!isOpen);
    if (isInline && !isOpen) onChange(shownDay);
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
          display={isInline ? 'inline' : 'default'}
          themeVariant={scheme}
          accentColor={colors.primary.ink}
          value={parseISO(shownDay)}
          minimumDate={earliest ? parseISO(earliest) : undefined}
          onDismiss={() => setOpen(false)}
          onValueChange={(_event, date) => {
            setOpen(isInline);
            onChange(dayOnDevice(date));
          }}
        />
      )}
    </>
  );
}
