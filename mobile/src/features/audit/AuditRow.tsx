import type { AuditEntry } from '@haulgate/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card, Hairline } from '../../components/Card';
import { FactGrid } from '../../components/FactGrid';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatExactMoment } from '../../format/times';
import { open } from '../../navigation/routes';
import { space } from '../../theme';
import { describeFacts } from '../history/describeFacts';
import { lookOf, sentenceFor } from './auditWords';

function Particulars({ entry: { before, after, shipmentId } }: { entry: AuditEntry }) {
  const facts = after ? describeFacts(after, before) : describeFacts(before ?? {});
  facts.sort((a, b) => Number(a.was === undefined) - Number(b.was === undefined));
  return (
    <Column style={styles.particulars}>
      <Hairline />
      {facts.length > 0 ? (
        <FactGrid facts={facts} />
      ) : (
        <Text kind="small">Nothing more was recorded.</Text>
      )}
      {shipmentId !== null && (
        <Button
          label="Open shipment"
          look="link"
          onPress={() => open('Shipment', { id: shipmentId })}
        />
      )}
    </Column>
  );
}

export function AuditRow({ entry }: { entry: AuditEntry }) {
  const [isOpen, setOpen] = useState(false);
  const { icon, tone } = lookOf(entry.action);
  return (
    <Card isTight>
      <ListRow
        icon={icon}
        tone={tone}
        title={<Text kind="strong">{sentenceFor(entry)}</Text>}
        detail={formatExactMoment(entry.at)}
        endIcon={isOpen ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && <Particulars entry={entry} />}
    </Card>
  );
}

const styles = StyleSheet.create({ particulars: { paddingBottom: space.md } });
