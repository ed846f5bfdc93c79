import { currencies, rateBases, rateTotal, type Rate } from '@haulgate/domain';
import type { Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/Labelled';
import { Column, Row } from '../../components/Layout';
import { PickerField } from '../../components/PickerField';
import { OptionSheet } from '../../components/PickerSheet';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { formatMoney, formatQuantity } from '../../format/numbers';
import { useSettled } from '../../hooks/useSettled';
import { openSheet } from '../../navigation/sheets';
import { useMe } from '../../store/account';
import type { PlacementFormState } from './usePlacementForm';

function Total({ rate, weightKg }: { rate: Rate; weightKg: number }) {
  const { rateAmount, rateBasis, currency, distanceKm } = rate;
  const total = rateTotal(rate, weightKg);
  if (total === null) return <Text kind="small">Total unknown without the distance.</Text>;
  const quantity = {
    trip: '1 trip',
    ton: `${formatQuantity(weightKg / 1000)} t`,
    km: `${formatQuantity(distanceKm ?? 0)} km`,
  };
  return (
    <Row spread>
      <Text kind="small">{`${quantity[rateBasis]} × ${formatMoney(rateAmount, currency)}`}</Text>
      <Text kind="strong">{`${formatMoney(total, currency)} ${rateBasis === 'trip' ? 'total' : 'estimated'}`}</Text>
    </Row>
  );
}

export function RateCard({
  form,
  weightKg,
  showsMissing,
  amountRef,
}: {
  form: PlacementFormState;
  weightKg: number;
  showsMissing: boolean;
  amountRef: Ref<TextInput>;
}) {
  const { typedRate, reading, setRate } = form;
  const { amount, rateBasis, currency, distance } = typedRate;
  const homeCurrency = useMe().organization.currency;
  // "1,25," is on its way to being right, so a problem shows only once typing pauses.
  const hasPaused = useSettled(amount, 800) === amount;
  const amountProblem =
    showsMissing || (amount !== '' && hasPaused) ? reading.amountProblem : undefined;

  async function pickCurrency(): Promise<void> {
    const options = [...new Set([homeCurrency, ...currencies])];
    const picked = await openSheet<string>((close) => (
      <OptionSheet
        title="Choose a currency"
        placeholder="ISO code, such as USD"
        options={options}
        nameOf={String}
        onPick={close}
      />
    ));
    if (picked) setRate({ currency: picked });
  }

  return (
    <Card title="Rate">
      <Segments
        label="Rate basis"
        options={rateBases}
        nameOf={(basis) => `Per ${basis}`}
        value={rateBasis}
        onChange={(basis) => setRate({ rateBasis: basis })}
      />
      <Row>
        <PickerField label="Currency" hidesLabel value={currency} onPress={pickCurrency} />
        <Column fills>
          <TextField
            ref={amountRef}
            label="Rate amount"
            hidesLabel
            placeholder="Amount"
            inputMode="decimal"
            value={amount}
            onChangeText={(text) => setRate({ amount: text })}
            isWrong={amountProblem !== undefined}
            style={amount !== '' && styles.amount}
          />
        </Column>
      </Row>
      <FieldError message={amountProblem} />
      {rateBasis === 'km' && (
        <TextField
          label="Distance in km (optional)"
          inputMode="decimal"
          value={distance}
          onChangeText={(text) => setRate({ distance: text })}
          error={reading.distanceProblem}
        />
      )}
      {reading.rate && <Total rate={reading.rate} weightKg={weightKg} />}
    </Card>
  );
}

const styles = StyleSheet.create({ amount: { fontWeight: '800' } });
