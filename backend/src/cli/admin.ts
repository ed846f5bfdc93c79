import { newOrganizationInput, parseInput, signInInput, type InvitedUser } from '@haulgate/domain';
import { program } from 'commander';
import type { Context } from '../core/context';
import { loadEnvironment, readDatabaseUrl, readSettings } from '../core/settings';
import { exitWith } from '../core/exitWith';
import { connect } from '../database/connect';
import { migrate, requireCurrentSchema } from '../database/migrate';
import { openContext } from '../openContext';
import { requireRightAuditKey, verifyAudit } from '../services/audit/verifyAudit';
import { createOrganization } from '../services/users/createOrganization';
import { inviteAsOperator } from '../services/users/inviteUser';

async function withContext(work: (context: Context) => Promise<void>): Promise<void> {
  const context = openContext(readSettings(loadEnvironment()));
  await requireCurrentSchema(context.db);
  await work(context);
  await context.db.destroy();
}

const mailOutcomes = {
  sent: 'It was also sent by mail.',
  failed: 'Sending it by mail failed, so pass it on yourself.',
  not_configured: 'SMTP_URL is not set, so pass it on yourself.',
};

const runInvitation = (invite: (context: Context) => Promise<InvitedUser>) =>
  withContext(async (context) => {
    await requireRightAuditKey(context);
    const { email, mail, inviteUrl } = await invite(context);
    console.log(
      `This link signs in ${email} once, within 7 days. ${mailOutcomes[mail]}\n${inviteUrl}`,
    );
  });

program
  .name('npm run admin --')
  .description('Looks after a Haulgate installation.')
  .showHelpAfterError();

program
  .command('migrate')
  .description('bring the database schema up to date')
  .action(async () => {
    const db = connect(readDatabaseUrl(loadEnvironment()));
    const applied = await migrate(db);
    console.log(
      applied.length > 0 ? `Applied ${applied.join(', ')}.` : 'The schema is up to date.',
    );
    await db.destroy();
  });

program
  .command('create-org')
  .description("create an organization and print its first admin's invitation link")
  .requiredOption('--name <name>', "the organization's name")
  .requiredOption('--time-zone <zone>', 'where "today" is judged, such as Asia/Kolkata')
  .requiredOption('--currency <code>', 'the default ISO currency, such as INR')
  .requiredOption('--admin-name <name>', "the first admin's name")
  .requiredOption('--admin-email <email>', "the first admin's email")
  .action((options: unknown) =>
    runInvitation((context) =>
      createOrganization(context, parseInput(newOrganizationInput, options)),
    ),
  );

program
  .command('invite')
  .description('print a new invitation link for a user who is locked out')
  .requiredOption('--email <email>', "the user's email")
  .action((options: unknown) =>
    runInvitation((context) =>
      inviteAsOperator(context, parseInput(signInInput.pick({ email: true }), options).email),
    ),
  );

program
  .command('verify-audit')
  .description('check the audit log, and exit 1 naming each entry that was altered')
  .action(() =>
    withContext(async (context) => {
      const { entryCount, problems } = await verifyAudit(context);
      if (problems.length === 0)
        return console.log(`The audit log is intact: ${entryCount} entries.`);
      problems.forEach((problem) => console.log(problem));
      console.log(
        'The audit log was altered, or AUDIT_KEY is not the key that it was written with.',
      );
      process.exitCode = 1;
    }),
  );

await program.parseAsync().catch(exitWith);
