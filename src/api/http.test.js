import { TIMINGS } from '@amberline/rules/timings';
import { openLink, page } from '../../test/link';
import { createHttp } from './http';
import { fetchAreaVersions } from './sync';

let link;

afterEach(() => link.close());

const askServer = async (fate, body) => {
  link = await openLink((_req, res) => res.end(JSON.stringify(body)));
  link.fate = () => fate;
  const requestMs = fate === 'hang' ? 50 : TIMINGS.requestMs;
  return fetchAreaVersions(
    createHttp({ apiUrl: link.url, timings: { requestMs } }),
  );
};

test('a call that is never answered times out as unreachable', async () => {
  await expect(askServer('hang')).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test("a Wi-Fi portal's 401 page is not taken for the server's answer", async () => {
  await expect(askServer(page(401))).rejects.toMatchObject({
    status: undefined,
  });
});

test.each([
  [200, 'Sign in to the Wi-Fi'],
  [511, 'Sign in to the Wi-Fi'],
  [403, 'A firewall or proxy stopped this'],
  [413, 'A firewall or proxy stopped this'],
  [502, "The wholesaler's server is not answering"],
])('a page with status %i is explained: %s', async (status, reason) => {
  await expect(askServer(page(status))).rejects.toThrow(reason);
});

test('a reply of the wrong shape is an error, not data', async () => {
  await expect(askServer(null, { versions: 3 })).rejects.toMatchObject({
    code: 'bad_reply',
  });
});
