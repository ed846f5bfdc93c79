import { changedFields, Refusal } from '@haulgate/domain';

/** For a create whose id is already saved: it passes only as a retry, with the same content. */
export function requireRepeat<Content extends object>(
  saved: NoInfer<{ [Field in keyof Content]?: unknown }>,
  content: Content,
  noun: string,
): void {
  if (changedFields(saved, content).length === 0) return;
  throw new Refusal('already_saved', `This ${noun} was already saved, with other details.`);
}
