// Named one by one so that the app's bundler can drop the rest of zod, its 64 locales above all.
export { array, boolean, enum, iso, number, object, regexes, string, uuid } from 'zod';
export type { input, output, ZodType } from 'zod';
