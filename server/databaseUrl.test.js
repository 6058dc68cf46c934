import { rootCertificates } from 'node:tls';
import { fileWith } from '../test/files';
import { startNode } from '../test/processes';
import { setUpEmptyServer } from '../test/server';
import { connect } from './database.js';

const { db, settings } = setUpEmptyServer();

const OTHER_CA = fileWith(rootCertificates[0]);

/** Whether a connection with these parameters is 'encrypted' or 'plain', or else why it failed. */
const outcomeOf = async parameters => {
  const url = settings.DATABASE_URL.replace('127.0.0.1', 'localhost');
  const other = connect(`${url}?${parameters}`);
  try {
    const [[cipher]] = await other.raw("SHOW STATUS LIKE 'Ssl_cipher'");
    return cipher.Value ? 'encrypted' : 'plain';
  } catch (error) {
    return error.code;
  } finally {
    await other.destroy();
  }
};

// MySQL 8.4 makes itself a certificate, and MariaDB 10.11 has none until it is given one.
const ifServerHasTls = async outcome => {
  const [[{ certificate }]] = await db.raw('SELECT @@ssl_cert AS certificate');
  return certificate ? outcome : 'HANDSHAKE_NO_SSL_SUPPORT';
};

test.each([
  'ssl-mode=REQUIRED',
  'sslmode=require',
  'sslMode=required',
  'ssl_mode=REQUIRED',
])('?%s is encrypted, or fails if the server has no TLS', async parameters => {
  expect(await outcomeOf(parameters)).toBe(await ifServerHasTls('encrypted'));
});

test.each([
  'ssl-mode=VERIFY_IDENTITY',
  'sslmode=verify-full',
  'ssl-mode=VERIFY_CA&ssl-ca=FILE',
  'sslmode=require&sslrootcert=FILE',
  'ssl-ca=FILE',
])("?%s refuses another authority's certificate", async parameters => {
  expect(await outcomeOf(parameters.replace('FILE', OTHER_CA))).toBe(
    await ifServerHasTls('HANDSHAKE_SSL_ERROR'),
  );
});

test.each(['', 'ssl-mode=DISABLED', 'sslmode=disable'])(
  '?%s is plain',
  async parameters => {
    expect(await outcomeOf(parameters)).toBe('plain');
  },
);

test.each([
  ['useSSL=true', 'has the unknown parameter useSSL'],
  ['ssl=true', 'has the unknown parameter ssl'],
  ['ssl-mode=PREFERRED', 'needs an ssl-mode of'],
  ['ssl-mode=', 'needs an ssl-mode of'],
  ['ssl-mode=REQUIRED&sslmode=disable', 'gives ssl-mode twice'],
  ['ssl-mode=DISABLED&ssl-ca=ca.pem', 'has certificates'],
  ['ssl-mode=VERIFY_CA', 'needs ssl-ca'],
  ['ssl-mode=REQUIRED&ssl-cert=cert.pem', 'needs both ssl-cert and ssl-key'],
  ['ssl-ca=/no/such.pem', 'names "/no/such.pem"'],
])('?%s is refused, since it %s', async (parameters, reason) => {
  await expect(outcomeOf(parameters)).rejects.toThrow(`DATABASE_URL ${reason}`);
});

test("an IP address can't have its identity verified", () => {
  expect(() =>
    connect('mysql://root@127.0.0.1/amberline?ssl-mode=VERIFY_IDENTITY'),
  ).toThrow('needs a host name');
});

test.each(['server/main.js', 'server/admin.js migrate'])(
  "%s exits with one line when it can't have the TLS that was asked for",
  async command => {
    const { ended } = startNode(command.split(' '), {
      ...settings,
      DATABASE_URL: `${settings.DATABASE_URL}?ssl-ca=${OTHER_CA}`,
    });

    expect(await ended).toEqual({
      status: 1,
      stderr: expect.stringMatching(/^Can't open the database at .*\n$/),
    });
  },
);
