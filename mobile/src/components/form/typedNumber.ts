import type { Reading } from '@haulgate/domain';
import { string, type ZodType } from 'zod';

type Expectation = [noun: string, read: (text: string) => Reading, rule: ZodType<number>];

/** A number as someone typed it, read by `read` and then held to the server's own rule. */
export function readTyped(text: string, ...[noun, read, rule]: Expectation): Reading {
  if (!text.trim()) return { problem: `Enter the ${noun}.` };
  const reading = read(text);
  const problem = reading.problem ?? rule.safeParse(reading.value).error?.issues[0]?.message;
  return problem ? { problem } : reading;
}

export const typedNumber = (...expectation: Expectation) =>
  string().transform((text, context) => {
    const { value = 0, problem } = readTyped(text, ...expectation);
    if (problem) context.addIssue({ code: 'custom', message: problem, continue: true });
    return value;
  });
