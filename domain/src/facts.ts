/** A flat record of values, as audit entries and timeline events keep them. */
export type Facts = Record<string, string | number | boolean | null>;

/** The fields that `proposed` gives a different value. One left undefined is not a change. */
export function changedFields<T extends object>(
  current: NoInfer<{ [K in keyof T]?: unknown }>,
  proposed: T,
): (keyof T)[] {
  return (Object.keys(proposed) as (keyof T)[]).filter(
    (field) => proposed[field] !== undefined && proposed[field] !== current[field],
  );
}

export function pick<T, K extends keyof T>(record: T, fields: readonly K[]): Pick<T, K> {
  return Object.fromEntries(fields.map((field) => [field, record[field]])) as Pick<T, K>;
}

/** The old and new values of what differs, or null when nothing does. */
export function difference<Values extends Facts>(old: Values, proposed: Values) {
  const fields = changedFields(old, proposed);
  return fields.length === 0 ? null : { before: pick(old, fields), after: pick(proposed, fields) };
}
