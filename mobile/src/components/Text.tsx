import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { forEachTone, largestTextScale, textStyles, themedStyles, type Tone } from '../theme';

interface Props extends TextProps {
  kind?: keyof typeof textStyles;
  tone?: Tone | 'text' | 'onPrimary';
}

export function Text({ kind = 'body', tone, style, ...rest }: Props) {
  const inks = useInks();
  const ink = inks[tone ?? (kind === 'small' || kind === 'caption' ? 'neutral' : 'text')];
  return (
    <NativeText
      maxFontSizeMultiplier={largestTextScale}
      style={[styles.text, textStyles[kind], ink, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1, minWidth: 0 } });

const useInks = themedStyles((colors) => ({
  ...forEachTone((tone) => ({ color: colors[tone].ink })),
  text: { color: colors.text },
  onPrimary: { color: colors.onPrimary },
}));
