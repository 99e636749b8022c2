import { z } from 'zod';

const configSchema = z.object({
  /** The public origin of the functions, such as `https://us-central1-<project>.cloudfunctions.net`. */
  FUNCTIONS_URL: z.url().transform((url) => url.replace(/\/+$/, '')),
  MAIL_FROM: z.string().min(1),
  OPERATOR_NAME: z.string().min(1),
  /** The postal address, telephone number and e-mail address that the consent notice must give. */
  OPERATOR_CONTACT: z.string().min(1),
  CHALLENGE_TIME_ZONE: z.string().default('America/New_York'),
  SMTP_URL: z.url(),
  HASH_SECRET: z.string().min(32),
});

type Config = z.infer<typeof configSchema>;

export const SECRET_NAMES: (keyof Config)[] = ['SMTP_URL', 'HASH_SECRET'];

let config: Config | undefined;

/** Read on first use, because secrets are absent while the Firebase CLI analyzes the code. */
export function getConfig(): Config {
  config ??= configSchema.parse(process.env);
  return config;
}
