import path from 'node:path';
import * as z from 'zod';
import { MAX_PUBLIC_URL_LENGTH } from '#domain/sms/links.js';
import { SetupError } from './errors.js';

const commaList = (item) =>
  z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(item));

const PORT_RULE = 'a whole number from 0 to 65535';
const port = z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65535, PORT_RULE);
const SMS_LIMIT_RULE = 'a whole number of texts, 10 or more';

// keytool and the Play Console print it with colons, and apksigner in lower case without.
const fingerprint = z
  .string()
  .toUpperCase()
  .regex(/^([A-F\d]{2}:?){32}$/, 'SHA-256 fingerprints, each of 32 pairs such as 14:6D:E9')
  .transform((text) => text.match(/\w\w/g).join(':'));

// Each message completes the sentence "<SETTING> must be ...".
const settings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  DATA_DIR: z.string().default('chaabi-data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'an address that starts with postgres://')
    .optional(),
  SECRET: z.string().min(32, 'at least 32 characters long').optional(),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'the address at which users reach the server, such as https://chaabi.example',
    })
    .transform((url) => new URL(url).origin)
    .refine(
      (origin) => origin.length <= MAX_PUBLIC_URL_LENGTH,
      `at most ${MAX_PUBLIC_URL_LENGTH} characters long, to fit in a text`,
    )
    .optional(),
  SMS_MODULE: z.string().optional(),
  SMS_DAILY_LIMIT: z.coerce
    .number(SMS_LIMIT_RULE)
    .int(SMS_LIMIT_RULE)
    .min(10, SMS_LIMIT_RULE)
    .default(5000),
  GATEWAY_MODULE: z.string().optional(),
  PHONE_COUNTRIES: commaList(
    z.string().toUpperCase().length(2, 'two-letter country codes, such as IN,AE'),
  ).default(['IN']),
  TRUST_PROXY: commaList(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'addresses or ranges, such as 127.0.0.1'),
  ).optional(),
  LENDER_NAME: z.string().optional(),
  MAP_TILE_URL: z
    .string()
    .regex(/^https?:\/\/[^/]+\/.*\{z\}/, 'a tile address with {z}, {x} and {y}')
    .optional(),
  MAP_TILE_CREDIT: z.string().optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'debug, info, warn, error or silent')
    .default('info'),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_ADDRESS: z.string().optional(),
  OPERATOR_CONTACT: z.string().optional(),
  GRIEVANCE_OFFICER: z.string().optional(),
  GRIEVANCE_CONTACT: z.string().optional(),
  STORE_APP_ID: z
    .string()
    .regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'an identifier such as com.chaabi.app')
    .default('com.chaabi.app'),
  APPLE_TEAM_ID: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z\d]{10}$/, "the team's ten letters and digits")
    .optional(),
  ANDROID_CERT_SHA256: commaList(fingerprint).optional(),
});

/**
 * Reads the settings from environment variables. An empty one counts as unset.
 * @throws {SetupError}
 */
export function readConfig(environment, defaults = {}) {
  const given = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = settings.safeParse({ ...defaults, ...Object.fromEntries(given) });
  if (error) throw new SetupError(`${error.issues[0].path[0]} must be ${error.issues[0].message}.`);
  return {
    host: data.HOST,
    port: data.PORT,
    metrics: data.METRICS_PORT ? { host: data.METRICS_HOST, port: data.METRICS_PORT } : undefined,
    dataDir: path.resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    secret: data.SECRET,
    publicUrl: data.PUBLIC_URL,
    smsModule: data.SMS_MODULE,
    smsDailyLimit: data.SMS_DAILY_LIMIT,
    gatewayModule: data.GATEWAY_MODULE,
    phoneCountries: data.PHONE_COUNTRIES,
    trustProxy: data.TRUST_PROXY,
    lenderName: data.LENDER_NAME,
    mapTileUrl: data.MAP_TILE_URL,
    mapTileCredit: data.MAP_TILE_CREDIT,
    logLevel: data.LOG_LEVEL,
    operator: {
      name: data.OPERATOR_NAME ?? null,
      address: data.OPERATOR_ADDRESS ?? null,
      contact: data.OPERATOR_CONTACT ?? null,
      grievanceOfficer: data.GRIEVANCE_OFFICER ?? null,
      grievanceContact: data.GRIEVANCE_CONTACT ?? null,
    },
    storeApps: {
      appId: data.STORE_APP_ID,
      appleTeamId: data.APPLE_TEAM_ID,
      androidCertificates: data.ANDROID_CERT_SHA256,
    },
  };
}
