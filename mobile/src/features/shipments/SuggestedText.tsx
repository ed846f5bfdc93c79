import { phraseKey } from '@haulgate/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useController, type FieldValues } from 'react-hook-form';
import { Chip, ChipStrip } from '../../components/Chip';
import { BoundText, type BoundTextProps } from '../../components/form/BoundText';
import { Column } from '../../components/Layout';
import { useSettled } from '../../hooks/useSettled';
import { suggestionsQuery } from './shipmentApi';

/** A text field that offers the organization's earlier places or vehicle types. */
export function SuggestedText<Values extends FieldValues, Output>({
  suggests,
  ...props
}: BoundTextProps<Values, Output> & { suggests: 'place' | 'vehicleType' }) {
  const { field } = useController({ control: props.control, name: props.name });
  const typed = phraseKey(field.value);
  const { data } = useQuery({
    ...suggestionsQuery(suggests, useSettled(typed)),
    placeholderData: keepPreviousData,
  });
  return (
    <Column gap="none">
      <BoundText autoCorrect={false} {...props} />
      {data && data.items.length > 0 && (
        <ChipStrip>
          {data.items.map((name) => (
            <Chip
              key={name}
              label={name}
              isOn={phraseKey(name) === typed}
              onPress={() => field.onChange(name)}
            />
          ))}
        </ChipStrip>
      )}
    </Column>
  );
}
