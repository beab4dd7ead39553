import { readDatabaseSettings, readSettings } from '../settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://127.0.0.1/nearhand',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Nearhand <no-reply@example.org>',
};
const readWith = (environment: Record<string, string>) =>
  readSettings({ ...REQUIRED, ...environment });

it('defaults to loopback, with no proxy, web origin or metrics', () => {
  expect(readWith({})).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    tls: null,
    trustedProxies: [],
    webOrigins: [],
    metrics: null,
  });
});

it('treats an empty variable as unset', () => {
  expect(readWith({ PORT: ' ', METRICS_PORT: '' })).toMatchObject({ port: 3000, metrics: null });
});

it('normalises a list of origins', () => {
  const { webOrigins } = readWith({
    WEB_ORIGINS: 'https://App.example.org/ , http://localhost:8081,',
  });
  expect(webOrigins).toEqual(['https://app.example.org', 'http://localhost:8081']);
});

it.each([
  ['DATABASE_URL', 'mysql://localhost/nearhand'],
  ['DATABASE_POOL_SIZE', '0'],
  ['SMTP_URL', 'mail.example.org'],
  ['SMTP_URL', 'smtp://mail.example.org?ignoreTLS=true'],
  ['SMTP_URL', 'smtp://mail.example.org?tls.rejectUnauthorized=false'],
  ['MAIL_FROM', 'Nearhand'],
  ['HOST', 'http://localhost'],
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['TLS_CERT_FILE', `${__dirname}/missing.pem`],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['WEB_ORIGINS', '*'],
  ['WEB_ORIGINS', 'https://example.org/app'],
  ['LOG_LEVEL', 'verbose'],
])('names %s when it is %s', (name, value) => {
  expect(() => readWith({ [name]: value })).toThrow(new RegExp(`^${name}: .+$`));
});

it.each(['DATABASE_URL', 'SMTP_URL'] as const)(
  'does not print the password of a bad %s',
  (name) => {
    const url = REQUIRED[name].replace('127.0.0.1', 'user:secret@[broken');
    expect(() => readWith({ [name]: url })).toThrow(new RegExp(`^${name}: Invalid URL$`));
  },
);

describe('HTTP', () => {
  it.each(['localhost', '127.0.0.2', '::1'])('may be clear text on %s', (host) => {
    expect(readWith({ HOST: host })).toMatchObject({ host, tls: null });
  });

  it.each(['0.0.0.0', '::', '192.0.2.1', '127.example.org'])(
    'may not be clear text on %s',
    (host) => {
      expect(() => readWith({ HOST: host })).toThrow(/^HOST: clear text is for loopback only/);
    },
  );

  it('may be clear text behind a named proxy, with the metrics still on loopback', () => {
    const settings = readWith({
      HOST: '0.0.0.0',
      TRUST_PROXY: '192.0.2.0/24',
      METRICS_PORT: '9464',
    });
    expect(settings).toMatchObject({ host: '0.0.0.0', metrics: { host: '127.0.0.1' } });
  });

  it('needs a key with a certificate', () => {
    expect(() => readWith({ TLS_CERT_FILE: __filename })).toThrow(/^TLS_KEY_FILE: is required/);
  });

  it('needs both in PEM format', () => {
    expect(() => readWith({ TLS_CERT_FILE: __filename, TLS_KEY_FILE: __filename })).toThrow(
      /must be a PEM/,
    );
  });
});

describe('SMTP', () => {
  it.each([
    ['smtp://localhost:25', { requireTLS: false, port: 25 }],
    ['smtp://[::1]', { requireTLS: false, host: '::1' }],
    ['smtp://mail.example.org', { requireTLS: true, port: 587 }],
    ['smtp://mail.example.org?requireTLS=false', { requireTLS: true }],
    ['smtps://mail.example.org', { secure: true, port: 465 }],
    ['smtps://a%40b:p%2Fw@mail.example.org', { auth: { user: 'a@b', pass: 'p/w' } }],
  ])('%s gives %j', (url, expectedOptions) => {
    expect(readWith({ SMTP_URL: url }).smtp).toMatchObject(expectedOptions);
  });
});

describe('PostgreSQL', () => {
  it.each([
    ['postgres://localhost/nearhand', undefined],
    ['postgresql://[::1]/nearhand', undefined],
    ['postgres://user@/nearhand?host=/var/run/postgresql', undefined],
    ['postgres://db.example.org/nearhand', true],
    ['postgres://db.example.org/nearhand?ssl=0', true],
    ['postgres://localhost/nearhand?host=db.example.org', true],
    ['postgres://db.example.org/nearhand?sslmode=disable', false],
  ])('%s gives ssl %s', (url, expectedSsl) => {
    expect(readDatabaseSettings({ DATABASE_URL: url }).ssl).toBe(expectedSsl);
  });
});
