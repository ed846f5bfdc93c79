import { PixelRatio } from 'react-native';

/** A phone scales text by the system's setting on its own. */
export const scaledFont = (points: number): number => points;

/** A length that grows with the text. */
export const scaledLength = (points: number): number =>
  points * Math.min(PixelRatio.getFontScale(), 2);
