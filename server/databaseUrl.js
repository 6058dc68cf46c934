// Reads DATABASE_URL's parameters. The driver passes over any that it doesn't know, and would
// then connect in plaintext, so here each one is either acted on or refused.
import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';

// Hosts spell these as MySQL, JDBC or PostgreSQL does: ssl-mode=VERIFY_CA, sslMode, sslmode=verify-ca.
const lettersOf = name => name.toLowerCase().replace(/[-_]/g, '');

const PARAMETERS = new Map([
  ['sslmode', 'ssl-mode'],
  ['sslca', 'ssl-ca'],
  ['sslrootcert', 'ssl-ca'],
  ['sslcert', 'ssl-cert'],
  ['sslkey', 'ssl-key'],
  ['socketpath', 'socketPath'],
  ['allowpublickeyretrieval', 'allowPublicKeyRetrieval'],
  ['serverpublickey', 'serverPublicKey'],
]);

const MODES = new Map([
  ['disabled', 'DISABLED'],
  ['disable', 'DISABLED'],
  ['required', 'REQUIRED'],
  ['require', 'REQUIRED'],
  ['verifyca', 'VERIFY_CA'],
  ['verifyidentity', 'VERIFY_IDENTITY'],
  ['verifyfull', 'VERIFY_IDENTITY'],
]);

const refusal = reason => new Error(`DATABASE_URL ${reason}.`);

const parametersOf = url => {
  const parameters = {};
  for (const [given, value] of url.searchParams) {
    const name = PARAMETERS.get(lettersOf(given));
    if (!name) {
      throw refusal(
        `has the unknown parameter ${given}. It takes ${[...new Set(PARAMETERS.values())].join(', ')}`,
      );
    }
    if (name in parameters) {
      throw refusal(`gives ${name} twice`);
    }
    parameters[name] = value;
  }
  return parameters;
};

const readIfNamed = path => {
  try {
    return path === undefined ? undefined : readFileSync(path, 'utf8');
  } catch {
    throw refusal(`names "${path}", which can't be read`);
  }
};

const tlsFor = (host, { givenMode, ca, cert, key }) => {
  const hasFiles = [ca, cert, key].some(path => path !== undefined);
  const mode = MODES.get(
    lettersOf(givenMode ?? (hasFiles ? 'REQUIRED' : 'DISABLED')),
  );
  if (!mode) {
    throw refusal(
      'needs an ssl-mode of DISABLED, REQUIRED, VERIFY_CA or VERIFY_IDENTITY',
    );
  }
  if (mode === 'DISABLED' && hasFiles) {
    throw refusal('has certificates, but its ssl-mode is DISABLED');
  }
  if (mode === 'VERIFY_CA' && !ca) {
    throw refusal('needs ssl-ca for VERIFY_CA');
  }
  // The driver holds a certificate only against a name.
  if (mode === 'VERIFY_IDENTITY' && isIP(host.replace(/[[\]]/g, ''))) {
    throw refusal('needs a host name for VERIFY_IDENTITY, not an IP address');
  }
  if (Boolean(cert) !== Boolean(key)) {
    throw refusal('needs both ssl-cert and ssl-key, or neither');
  }
  return (
    mode !== 'DISABLED' && {
      ca: readIfNamed(ca),
      cert: readIfNamed(cert),
      key: readIfNamed(key),
      rejectUnauthorized: mode !== 'REQUIRED' || Boolean(ca),
      verifyIdentity: mode === 'VERIFY_IDENTITY',
    }
  );
};

/** The driver's options for reaching that database. */
export const readDatabaseUrl = text => {
  const url = new URL(text);
  const {
    'ssl-mode': givenMode,
    'ssl-ca': ca,
    'ssl-cert': cert,
    'ssl-key': key,
    ...driverOptions
  } = parametersOf(url);
  url.search = '';
  return {
    ...driverOptions,
    uri: url.href,
    ssl: tlsFor(url.hostname, { givenMode, ca, cert, key }),
  };
};
