import { emailSchema } from '@nearhand/domain/contract/fields';
import { eq } from 'drizzle-orm';

import { userProfiles } from '../accounts/tables';
import type { Database } from '../db/database';
import { listReportedIncidents } from '../moderation/false-alarms';
import { addSuspension, isSuspended, removeSuspension } from '../moderation/suspensions';
import { exitWithError, UsageError } from '../usage-error';
import { runCommand } from './run-command';

const USAGE = 'Usage: npm run moderate -- list | suspend EMAIL | restore EMAIL';

async function printReports(database: Database): Promise<void> {
  const reportedIncidents = await listReportedIncidents(database);
  if (reportedIncidents.length === 0) console.log('No false alarms have been reported.');
  for (const { createdAt, incidentId, email, reportCount } of reportedIncidents) {
    const account = (await isSuspended(database, email)) ? `${email} (suspended)` : email;
    console.log(`${createdAt.toISOString()}  ${incidentId}  reports: ${reportCount}  ${account}`);
  }
}

async function suspendAccount(database: Database, email: string): Promise<void> {
  await addSuspension(database, email);
  console.log(`Suspended ${email}.`);
  if ((await database.$count(userProfiles, eq(userProfiles.email, email))) === 0) {
    console.log('No account has this address now. Check its spelling.');
  }
}

async function restoreAccount(database: Database, email: string): Promise<void> {
  const wasSuspended = await removeSuspension(database, email);
  if (!wasSuspended) throw new UsageError(`${email} is not suspended.`);
  console.log(`Restored ${email}.`);
}

async function main([action, ...operands]: string[]): Promise<void> {
  if (action === 'list' && operands.length === 0) return runCommand(printReports);
  if ((action !== 'suspend' && action !== 'restore') || operands.length !== 1) {
    throw new UsageError(USAGE);
  }
  const { data: email } = emailSchema.safeParse(operands[0]);
  if (email === undefined) throw new UsageError(`EMAIL: "${operands[0]}" is not an address.`);
  const changeAccount = action === 'suspend' ? suspendAccount : restoreAccount;
  return runCommand((database) => changeAccount(database, email));
}

main(process.argv.slice(2)).catch(exitWithError);
