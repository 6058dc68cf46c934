import { z } from 'zod';

const MIN_SECRET_LENGTH = 16;

const given = z
  .string({ error: 'is not set' })
  .min(1, { error: 'is not set', abort: true });
const secret = given.min(
  MIN_SECRET_LENGTH,
  `needs at least ${MIN_SECRET_LENGTH} characters`,
);
const wholeNumber = given
  .regex(/^\d{1,5}$/, 'must be a whole number')
  .transform(Number);

export const adminSettings = z.object({
  DATABASE_URL: given.refine(
    url => /^mysql:\/\/[^/#?]+\/\w[^#]*$/.test(url) && URL.canParse(url),
    'must look like mysql://user:password@host/database',
  ),
});

export const serverSettings = adminSettings.extend({
  PORT: wholeNumber,
  TOKEN_SECRET: secret,
  WHOLESALER_API_KEY: secret,
  COMMUNITY_URL: given.pipe(
    z.url({ protocol: /^https?$/, error: 'must be a web address' }),
  ),
  COMMUNITY_SECRET: secret,
  LETTERHEAD: given
    .max(300, 'can have up to 300 characters')
    .default('Amberline'),
  TRUSTED_PROXIES: wholeNumber.default(0),
  LOG_LEVEL: z
    .enum(
      ['error', 'warn', 'info', 'silent'],
      'must be error, warn, info or silent',
    )
    .default('info'),
});

/** Throws an error that names each setting that is missing or wrong. */
export const readSettings = (schema, environment) => {
  const { data, error } = schema.safeParse(environment);
  if (error) {
    throw new Error(
      error.issues
        .map(issue => `${issue.path[0]} ${issue.message}.`)
        .join('\n'),
    );
  }
  return data;
};
