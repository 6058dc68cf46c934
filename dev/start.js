// `npm run dev`: the dev server, Metro and the browser preview.
import concurrently from 'concurrently';
import { createDatabase } from './database.js';
import { METRO_PORT, ORIGIN, PREVIEW_PORT, settings } from './settings.js';

const start = () => {
  console.log(`
  Preview      http://127.0.0.1:${PREVIEW_PORT}
  API          ${ORIGIN}
  Metro        http://127.0.0.1:${METRO_PORT}
  Test logins  dev/README.md
`);
  const { result } = concurrently(
    [
      { name: 'server', command: 'node dev/server.js' },
      {
        name: 'metro',
        command: `react-native start --no-interactive --port ${METRO_PORT}`,
      },
      { name: 'preview', command: 'vite dev/preview' },
    ],
    { killOthersOn: ['failure'] },
  );
  return result.catch(() => process.exit(1));
};

createDatabase(settings.DATABASE_URL).then(start, error => {
  const { host } = new URL(settings.DATABASE_URL);
  console.error(
    `No MySQL or MariaDB at ${host} (${error.code ?? error.message}). Start one, or set DATABASE_URL.`,
  );
  process.exit(1);
});
