import { StyleSheet, type TextStyle } from 'react-native';
import { scaledFont } from './scaledFont';

export const largestTextScale = 2;

const font = (points: number, leading: number, fontWeight: TextStyle['fontWeight']): TextStyle => ({
  fontSize: scaledFont(points),
  lineHeight: scaledFont(leading),
  fontWeight,
});

export const textStyles = StyleSheet.create({
  display: font(32, 40, '800'),
  title: font(20, 26, '800'),
  heading: font(16, 22, '800'),
  strong: font(15, 20, '700'),
  body: font(15, 21, '400'),
  label: font(13, 18, '700'),
  small: font(13, 18, '400'),
  tag: font(12, 16, '700'),
  tiny: font(11, 14, '600'),
  caption: { ...font(11, 16, '700'), letterSpacing: 0.6, textTransform: 'uppercase' },
  input: { fontSize: scaledFont(16) },
});
