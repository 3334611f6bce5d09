import { z } from 'zod';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const APPLE_SETTINGS = [
  'APPLE_BUNDLE_ID',
  'APPLE_SERVICES_ID',
  'APPLE_TEAM_ID',
  'APPLE_KEY_ID',
  'APPLE_PRIVATE_KEY',
] as const;
const ANDROID_SETTINGS = ['ANDROID_APP_ID', 'ANDROID_CERT_FINGERPRINTS'] as const;
const TURN_SETTINGS = ['TURN_URLS', 'TURN_SECRET'] as const;

const secureUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an https:// address', abort: true })
  .refine((url) => url.startsWith('https:') || LOOPBACK_HOSTS.includes(new URL(url).hostname), {
    error: 'must be an https:// address, unless it is on loopback',
  });

const commaSeparatedSchema = z.string().transform((list) => list.split(/\s*,\s*/));

const settingsSchema = z
  .object({
    DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
    PUBLIC_URL: secureUrlSchema,
    BLOB_DIR: z.string('is required'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
    TRUSTED_PROXIES: z.string().optional(),
    REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
    UPLOAD_QUOTA_GIB: z.coerce.number().positive().default(50),
    ANDROID_APP_ID: z.string().optional(),
    ANDROID_CERT_FINGERPRINTS: commaSeparatedSchema.optional(),
    TURN_URLS: commaSeparatedSchema.optional(),
    TURN_SECRET: z.string().optional(),
    GOOGLE_WEB_CLIENT_ID: z.string().optional(),
    GOOGLE_IOS_CLIENT_ID: z.string().optional(),
    GOOGLE_ISSUER: secureUrlSchema.default('https://accounts.google.com'),
    GOOGLE_KEYS_URL: secureUrlSchema.default('https://www.googleapis.com/oauth2/v3/certs'),
    APPLE_BUNDLE_ID: z.string().optional(),
    APPLE_SERVICES_ID: z.string().optional(),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: z
      .string()
      .startsWith('-----BEGIN PRIVATE KEY-----', 'must be the contents of the .p8 file')
      .optional(),
    APPLE_ISSUER: secureUrlSchema.default('https://appleid.apple.com'),
  })
  .superRefine((settings, context) => {
    for (const names of [APPLE_SETTINGS, ANDROID_SETTINGS, TURN_SETTINGS]) {
      const presentName = names.find((name) => settings[name] !== undefined);
      for (const name of names) {
        if (presentName && settings[name] === undefined) {
          context.addIssue({
            code: 'custom',
            path: [name],
            message: `is required when ${presentName} is set`,
          });
        }
      }
    }
    if (!settings.GOOGLE_WEB_CLIENT_ID && !settings.APPLE_BUNDLE_ID) {
      context.addIssue({
        code: 'custom',
        path: ['GOOGLE_WEB_CLIENT_ID'],
        message: 'or the APPLE_* settings are required',
      });
    }
  });

export type Settings = z.infer<typeof settingsSchema>;

export class SettingsError extends Error {}

/** Throws a SettingsError that lists every invalid setting. Blank values count as unset. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const values = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = settingsSchema.safeParse(Object.fromEntries(values));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')} ${message}`);
  throw new SettingsError(['Invalid settings (see docs/production.md):', ...lines].join('\n'));
}
