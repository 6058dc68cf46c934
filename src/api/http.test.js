import { openLink } from '../../test/link';
import { checkHealth } from './auth';
import { createHttp } from './http';

let link;

afterEach(() => link.close());

const askServer = async answer => {
  link = await openLink(answer);
  return checkHealth(createHttp(link.url, () => {}));
};

test('a call that is never answered times out as unreachable', async () => {
  await expect(askServer(() => {})).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test("a Wi-Fi portal's 401 page is not taken for the server's answer", async () => {
  await expect(
    askServer((_req, res) =>
      res.writeHead(401).end('<h1>Accept the terms</h1>'),
    ),
  ).rejects.toMatchObject({ code: 'unreachable', status: undefined });
});

test('a reply of the wrong shape is an error, not data', async () => {
  await expect(
    askServer((_req, res) => res.end('<h1>Welcome</h1>')),
  ).rejects.toMatchObject({ code: 'bad_reply' });
});
