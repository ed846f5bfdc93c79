import { StyleSheet, View } from 'react-native';
import { scaledLength, space } from '../theme';
import { Text } from './Text';

export interface Fact {
  label: string;
  value: string;
  /** The value before, when it changed. */
  was?: string;
}

/** An old value struck through, then the new one. */
export function OldAndNew({ was, value, kind }: Fact & { kind: 'small' | 'strong' }) {
  return (
    <Text kind={kind} tone={kind === 'strong' ? 'primary' : 'text'}>
      <Text kind="small" style={styles.struck}>
        {was}
      </Text>
      {` → ${value}`}
    </Text>
  );
}

const isLong = ({ value, was = '' }: Fact) => value.length + was.length > 24;

/** Labelled values, two to a line where they fit. */
export function FactGrid({ facts }: { facts: (Fact | false)[] }) {
  return (
    <View style={styles.grid}>
      {facts
        .filter((fact) => fact !== false)
        .map((fact) => (
          <View key={fact.label} style={[styles.cell, isLong(fact) && styles.wide]}>
            <Text kind="caption">
              {fact.was === undefined ? fact.label : `${fact.label}, changed`}
            </Text>
            {fact.was === undefined ? (
              <Text kind="strong" selectable>
                {fact.value}
              </Text>
            ) : (
              <OldAndNew {...fact} kind="strong" />
            )}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  cell: { width: '50%', minWidth: scaledLength(120), flexGrow: 1, paddingRight: space.xs },
  wide: { width: '100%' },
  struck: { textDecorationLine: 'line-through' },
});
