import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

type Props = Omit<TextFieldProps, 'label'> & {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField(props: Props) {
  return (
    <TextField
      label="Search"
      hidesLabel
      icon="search-outline"
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      end={
        props.value !== '' && (
          <IconButton
            icon="close-circle-outline"
            label="Clear"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
