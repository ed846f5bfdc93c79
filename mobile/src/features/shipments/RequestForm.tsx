import {
  pick,
  readWeight,
  requestFieldNames,
  requestFields,
  requestProblems,
  type RequestFields,
} from '@haulgate/domain';
import { useEffect, useRef, type ReactNode } from 'react';
import { BoundText } from '../../components/form/BoundText';
import { Submit } from '../../components/form/Submit';
import { typedNumber } from '../../components/form/typedNumber';
import { useServerForm } from '../../components/form/useServerForm';
import { Screen } from '../../components/Screen';
import { Scroll, type ScrollHandle } from '../../components/Scroll';
import { useToday } from '../../hooks/useClock';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { RequiredDateField } from './RequiredDateField';
import { SuggestedText } from './SuggestedText';

const typedRequest = requestFields.extend({
  weightKg: typedNumber('weight', readWeight, requestFields.shape.weightKg),
});

const blank = {
  origin: '',
  destination: '',
  material: '',
  weightKg: '',
  vehicleType: '',
  requiredDate: '',
  notes: '',
};

const asTyped = (saved: RequestFields) => ({
  ...pick(saved, requestFieldNames),
  weightKg: String(saved.weightKg),
  notes: saved.notes ?? '',
});

interface Props {
  title: string;
  submitLabel: string;
  saved?: RequestFields;
  isLocked?: boolean;
  onSave: (request: RequestFields) => Promise<void>;
  children?: ReactNode;
}

export function RequestForm({ title, submitLabel, saved, isLocked, onSave, children }: Props) {
  const today = useToday();
  const schema = typedRequest.superRefine((request, context) => {
    for (const [field, message] of Object.entries(requestProblems(request, today, saved))) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });
  const { form, control, submit, thenFocus } = useServerForm(
    schema,
    saved ? asTyped(saved) : blank,
    onSave,
  );
  const scroll = useRef<ScrollHandle>(null);
  useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0);

  // After a conflict, the fields that were not typed in take their newly saved values.
  useEffect(() => {
    if (saved) form.reset(asTyped(saved), { keepDirtyValues: true });
  }, [form, saved]);

  return (
    <Screen
      title={title}
      footer={
        <>
          {children}
          <Submit label={submitLabel} action={submit} disabled={isLocked} />
        </>
      }
    >
      <Scroll ref={scroll}>
        <SuggestedText
          control={control}
          name="origin"
          label="Origin"
          suggests="place"
          autoCapitalize="words"
          {...thenFocus('destination')}
        />
        <SuggestedText
          control={control}
          name="destination"
          label="Destination"
          suggests="place"
          autoCapitalize="words"
          {...thenFocus('material')}
        />
        <BoundText control={control} name="material" label="Material" {...thenFocus('weightKg')} />
        <BoundText
          control={control}
          name="weightKg"
          label="Weight (kg)"
          inputMode="decimal"
          {...thenFocus('vehicleType')}
        />
        <SuggestedText
          control={control}
          name="vehicleType"
          label="Vehicle type"
          suggests="vehicleType"
        />
        <RequiredDateField
          control={control}
          name="requiredDate"
          today={today}
          scrollIntoView={() => scroll.current?.scrollToEnd()}
        />
        <BoundText control={control} name="notes" label="Notes (optional)" multiline />
      </Scroll>
    </Screen>
  );
}
