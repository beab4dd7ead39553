import { purgeExpiredData } from '../retention/purge';
import { exitWithError } from '../usage-error';
import { runCommand } from './run-command';

runCommand(async (database) => {
  const { incidentCount, sessionCount } = await purgeExpiredData(database, new Date());
  console.log(`Incidents purged: ${incidentCount}. Sessions purged: ${sessionCount}.`);
}).catch(exitWithError);
