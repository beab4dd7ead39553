// Lets this file import other TypeScript files.
import 'tsx/cjs';

import { createAppConfig } from './app-config/create-app-config';
import { parseSettings } from './src/services/device/settings';

// An invalid setting fails the build here, instead of crashing the installed app.
parseSettings(process.env);

export default createAppConfig({ rootDirectory: '.' });
