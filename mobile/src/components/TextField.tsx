import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  largestTextScale,
  radius,
  size,
  space,
  textStyles,
  themedStyles,
  useColors,
} from '../theme';
import { Icon, type IconName } from './Icon';
import { Labelled } from './Labelled';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field whose purpose its place already shows. Screen readers still get the label. */
  hidesLabel?: boolean;
  hint?: string;
  error?: string;
  /** For a field whose error is shown elsewhere. */
  isWrong?: boolean;
  icon?: IconName;
  end?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hidesLabel,
  hint,
  error,
  isWrong = error !== undefined,
  icon,
  end,
  onFocus,
  onBlur,
  style,
  ...rest
}: TextFieldProps) {
  const styles = useFieldStyles();
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);
  return (
    <Labelled label={hidesLabel ? undefined : label} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          isWrong && styles.wrong,
          isWrong && isFocused && styles.wrongAndFocused,
        ]}
      >
        {icon && <Icon name={icon} size={18} tone={hidesLabel ? 'neutral' : 'primary'} />}
        <TextInput
          aria-label={label}
          aria-invalid={isWrong}
          maxFontSizeMultiplier={largestTextScale}
          scrollEnabled={rest.multiline ? false : undefined}
          placeholderTextColor={colors.neutral.ink}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[textStyles.input, styles.input, rest.multiline && styles.multiline, style]}
          {...rest}
        />
        {end}
      </View>
    </Labelled>
  );
}

export const useFieldStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
    minHeight: size.input,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary.ink, boxShadow: `0 0 0 1px ${colors.primary.ink}` },
  wrong: { borderColor: colors.red.ink },
  wrongAndFocused: { boxShadow: `0 0 0 1px ${colors.red.ink}` },
  // The box shows the focus, so the browser's own ring is turned off.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: space.sm,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 84, paddingVertical: space.md, textAlignVertical: 'top' },
}));
