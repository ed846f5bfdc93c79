import { Refusal } from '@haulgate/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import type { ZodType } from 'zod';
import { useAction } from '../../hooks/useAction';

/** A form checked by `schema` and then by the server, whose field errors land beside their fields too. */
export function useServerForm<Values extends FieldValues, Output>(
  schema: ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  save: (output: Output) => Promise<unknown>,
) {
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });

  function showBesideFields(error: unknown): void {
    const fields = Object.entries((error instanceof Refusal && error.details.fields) || {});
    if (fields.length === 0 || fields.some(([name]) => !(name in defaultValues))) throw error;
    fields.forEach(([name, message], index) =>
      form.setError(name as FieldPath<Values>, { message }, { shouldFocus: index === 0 }),
    );
  }

  const submit = useAction(() =>
    form.handleSubmit((output) => save(output).catch(showBesideFields))(),
  );
  /** Props that make the keyboard's Next key move on to `name`. */
  const thenFocus = (name: FieldPath<Values>) =>
    ({
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(name),
    }) as const;

  return { form, control: form.control, submit, thenFocus };
}
