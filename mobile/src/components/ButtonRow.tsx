import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Layout';

/** Buttons side by side, or one above the other when their labels need the room. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Row wraps>
      {Children.map(children, (child) => (child ? <View style={styles.cell}>{child}</View> : null))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, maxWidth: '100%' } });
