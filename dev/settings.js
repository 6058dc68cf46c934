// None of these secrets is used outside a developer's machine.
const { env } = process;

export const HOST = env.HOST ?? '127.0.0.1';
export const PORT = Number(env.PORT ?? 4000);
export const PREVIEW_PORT = Number(env.PREVIEW_PORT ?? 5173);
export const METRO_PORT = Number(env.RCT_METRO_PORT ?? 8081);
export const ORIGIN = `http://${HOST}:${PORT}`;

const databaseUrl = new URL(env.DATABASE_URL ?? 'mysql://root@127.0.0.1:3306');
if (databaseUrl.pathname.length <= 1) {
  databaseUrl.pathname = '/amberline_dev';
}

export const settings = {
  DATABASE_URL: databaseUrl.href,
  TOKEN_SECRET: 'dev-only-token-secret',
  WHOLESALER_API_KEY: 'dev-only-wholesaler-key',
  COMMUNITY_URL: `${ORIGIN}/community-site`,
  COMMUNITY_SECRET: 'dev-only-community-secret',
  LETTERHEAD: 'Amberline|100 Distribution Way|Columbus, OH 43219',
  TRUSTED_PROXIES: 0,
  LOG_LEVEL: 'warn',
};
