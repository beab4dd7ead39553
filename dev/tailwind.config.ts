import type { Config } from 'tailwindcss';

import releaseConfig from '../tailwind.config';

export default { ...releaseConfig, content: ['../src/**/*.tsx'] } satisfies Config;
