import { useController, type FieldValues } from 'react-hook-form';
import { Choices } from '../Choices';
import type { ChoiceProps } from '../Segments';
import type { Bound } from './BoundText';

type Props<Values extends FieldValues, Output, Option extends string> = Bound<Values, Output> &
  Omit<ChoiceProps<Option>, 'value' | 'onChange'>;

export function BoundChoices<Values extends FieldValues, Output, Option extends string>({
  control,
  name,
  ...rest
}: Props<Values, Output, Option>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Choices<Option>
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
