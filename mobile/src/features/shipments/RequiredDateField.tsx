import { shiftDay } from '@haulgate/domain';
import { useImperativeHandle } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chip } from '../../components/Chip';
import { DayInput } from '../../components/DayInput';
import type { Bound } from '../../components/form/BoundText';
import { Labelled } from '../../components/Labelled';
import { Row } from '../../components/Layout';

const label = 'Required date';

interface Props<Values extends FieldValues, Output> extends Bound<Values, Output> {
  today: string;
  /** There is no text field to focus, so moving to this error means scrolling to it. */
  scrollIntoView: () => void;
}

export function RequiredDateField<Values extends FieldValues, Output>({
  today,
  scrollIntoView,
  ...bound
}: Props<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController(bound);
  useImperativeHandle(ref, () => ({ focus: scrollIntoView }));
  return (
    <Labelled label={label} error={fieldState.error?.message}>
      <DayInput
        label={label}
        value={value}
        onChange={onChange}
        earliest={today}
        isWrong={fieldState.invalid}
      />
      <Row wraps>
        {Object.entries({ Today: today, Tomorrow: shiftDay(today, 1) }).map(([name, day]) => (
          <Chip key={name} label={name} isOn={value === day} onPress={() => onChange(day)} />
        ))}
      </Row>
    </Labelled>
  );
}
