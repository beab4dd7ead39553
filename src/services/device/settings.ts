import { z } from 'zod';

export interface Settings {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  mapboxToken: string | null;
}

const LOOPBACK_HOSTNAME_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const optionalTextSchema = z
  .string()
  .trim()
  .optional()
  .transform((text) => text || null);

const apiUrlSchema = z
  .string('is required')
  .pipe(z.url({ protocol: /^https?$/, error: 'must be a URL such as https://api.example.org' }))
  .transform((text) => new URL(text))
  .refine(
    (url) => url.href === url.origin + url.pathname,
    'must not contain credentials, a query or a fragment',
  );

const encryptedApiUrlSchema = apiUrlSchema.refine(
  (url) => url.protocol === 'https:' || LOOPBACK_HOSTNAME_PATTERN.test(url.hostname),
  'must use https unless its host is loopback',
);

// Anyone can read the token from the bundle, so a secret ("sk.") token is rejected.
const mapboxTokenSchema = z.string().startsWith('pk.', 'must be a public token ("pk.")').nullable();

/** Throws an error that names each invalid variable of `environment`. */
export function parseSettings(
  environment: Record<string, string | undefined>,
  { allowsCleartext = false }: { allowsCleartext?: boolean } = {},
): Settings {
  const { data, error } = z
    .object({
      EXPO_PUBLIC_API_URL: optionalTextSchema.pipe(
        allowsCleartext ? apiUrlSchema : encryptedApiUrlSchema,
      ),
      EXPO_PUBLIC_MAPBOX_TOKEN: optionalTextSchema.pipe(mapboxTokenSchema),
    })
    .safeParse(environment);

  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'),
    );
  }
  return {
    apiUrl: data.EXPO_PUBLIC_API_URL.href.replace(/\/+$/, ''),
    mapboxToken: data.EXPO_PUBLIC_MAPBOX_TOKEN,
  };
}
