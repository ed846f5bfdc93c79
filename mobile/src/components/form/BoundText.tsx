import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from '../TextField';

export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export type BoundTextProps<Values extends FieldValues, Output> = Bound<Values, Output> &
  TextFieldProps;

export function BoundText<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: BoundTextProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

export function BoundSecret<Values extends FieldValues, Output>(
  props: BoundTextProps<Values, Output>,
) {
  const [isShown, setShown] = useState(false);
  const reveal = (
    <IconButton
      icon={isShown ? 'eye-off-outline' : 'eye-outline'}
      label={isShown ? 'Hide' : 'Show'}
      onPress={() => setShown(!isShown)}
    />
  );
  return (
    <BoundText
      icon="lock-closed-outline"
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      end={reveal}
      {...props}
    />
  );
}

export const emailKeyboard = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
