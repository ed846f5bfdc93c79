import { Chip } from './Chip';
import { Labelled } from './Labelled';
import { Row } from './Layout';
import type { ChoiceProps } from './Segments';

/** One of several options, as a labelled field of chips. */
export function Choices<Option extends string>({
  label,
  options,
  nameOf,
  value,
  onChange,
  error,
  needsServer,
}: ChoiceProps<Option> & { error?: string; needsServer?: boolean }) {
  return (
    <Labelled label={label} error={error}>
      <Row role="group" aria-label={label} wraps style={{ rowGap: 0 }}>
        {options.map((option) => (
          <Chip
            key={option}
            label={nameOf(option)}
            isOn={option === value}
            needsServer={needsServer}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </Labelled>
  );
}
