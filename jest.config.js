const { availableParallelism } = require('node:os');

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@assets/(.*)$': '<rootDir>/assets/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

/** Packages that ship only ES modules or untranspiled source, which Jest 29 cannot load as is. */
const NODE_ESM_PACKAGES = [
  '@rapideditor/country-coder',
  'fastify-type-provider-zod',
  'mailparser',
  'nodemailer',
  'smtp-server',
];
const APP_ESM_PACKAGES = [
  '(jest-)?react-native',
  '@?expo',
  '@gluestack-ui',
  '@react-native',
  '@rnmapbox',
  '@shopify/flash-list',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
  ...NODE_ESM_PACKAGES,
];

const buildIgnorePatterns = (packages) => [`/node_modules/(?!${packages.join('|')})`];

const createNodeProject = (displayName, testMatch) => ({
  displayName,
  testMatch,
  moduleNameMapper,
  testEnvironment: 'node',
  transform: { '\\.m?[jt]s$': '@swc/jest' },
  transformIgnorePatterns: buildIgnorePatterns(NODE_ESM_PACKAGES),
});

const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/test/phone/**/*.test.{ts,tsx}'],
  moduleNameMapper,
  setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: buildIgnorePatterns(APP_ESM_PACKAGES),
});

module.exports = {
  testTimeout: 60_000,
  // The server's tests mostly wait, but more than four workers can exhaust PostgreSQL's connections.
  maxWorkers: Math.min(availableParallelism() + 1, 4),
  // V8 frees the modules of a finished screen test late. A lower limit causes slow restarts.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createNodeProject('logic', ['<rootDir>/{domain,src,dev}/**/*.test.ts']),
    createNodeProject('server', [
      '<rootDir>/server/**/*.test.ts',
      '<rootDir>/test/{contract,server}/**/*.test.ts',
    ]),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
