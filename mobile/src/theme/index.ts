export { forEachTone, schemes, type Tone } from './colors';
export * from './measures';
export { scaledLength } from './scaledFont';
export * from './textStyles';
export * from './useColors';
