import { brief, type InvitedUser } from '@haulgate/domain';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FactGrid } from '../../components/FactGrid';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { openSheet } from '../../navigation/sheets';
import { shareText } from '../../services/share';

const unsent = {
  not_configured: 'No mail server is set up, so share this link yourself.',
  failed: 'The mail could not be sent, so share this link yourself.',
};

export const showInvitation = ({ name, email, mail, inviteCode, inviteUrl }: InvitedUser) =>
  openSheet((close) => (
    <Sheet
      title={`Invitation for ${brief(name)}`}
      footer={
        <ButtonRow>
          <Button label="Done" look="soft" onPress={close} />
          <Button label="Share link" icon="share-outline" onPress={() => shareText(inviteUrl)} />
        </ButtonRow>
      }
    >
      {mail === 'sent' ? (
        <Notice tone="green" text={`Sent to ${email}.`} />
      ) : (
        <Notice tone="amber" text={unsent[mail]} />
      )}
      <FactGrid
        facts={[
          { label: 'Link', value: inviteUrl },
          { label: 'Code', value: inviteCode },
        ]}
      />
      <Text kind="small">It works once, within 7 days, and is shown only now.</Text>
    </Sheet>
  ));
