import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme';

interface Props extends ViewProps {
  gap?: keyof typeof gaps;
  /** Takes the room that its neighbours leave. */
  fills?: boolean;
}

export function Column({ gap = 'md', fills, style, ...rest }: Props) {
  return <View style={[gaps[gap], fills && styles.fills, style]} {...rest} />;
}

interface RowProps extends Props {
  wraps?: boolean;
  alignsTop?: boolean;
  /** Pushes its children apart, and onto a second line when large text needs one. */
  spread?: boolean;
}

export function Row({ gap = 'sm', fills, wraps, spread, alignsTop, style, ...rest }: RowProps) {
  const flow = [
    (wraps ?? spread) && styles.wraps,
    spread && styles.spread,
    alignsTop && styles.top,
  ];
  return <View style={[styles.row, gaps[gap], fills && styles.fills, flow, style]} {...rest} />;
}

const gaps = StyleSheet.create({
  none: { gap: 0 },
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  top: { alignItems: 'flex-start' },
  fills: { flex: 1 },
  wraps: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
