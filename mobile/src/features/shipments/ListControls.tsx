import { Chip, ChipStrip } from '../../components/Chip';
import { Toolbar } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useListFilter } from './listFilter';

const concernChips = [
  ['unresolved', 'With concerns'],
  ['escalated', 'Escalated'],
] as const;

export function ListControls() {
  const { field, chips, setChips } = useListFilter();
  const { mine, concerns } = chips;
  return (
    <Toolbar>
      <SearchField placeholder="Reference, city or plate" {...field} />
      <ChipStrip>
        <Chip label="All" isOn={!mine && !concerns} onPress={() => setChips({})} />
        <Chip
          label="Mine"
          isOn={mine === true}
          onPress={() => setChips({ concerns, mine: mine ? undefined : true })}
        />
        {concernChips.map(([value, label]) => (
          <Chip
            key={value}
            label={label}
            isOn={concerns === value}
            onPress={() => setChips({ mine, concerns: concerns === value ? undefined : value })}
          />
        ))}
      </ChipStrip>
    </Toolbar>
  );
}
