import { randomUUID } from 'node:crypto';
import { createSigner } from 'fast-jwt';

const TICKET_MS = 60_000;

export const communityRoutes = (router, { settings }) => {
  const sign = createSigner({
    key: settings.COMMUNITY_SECRET,
    aud: 'amberline-community',
    expiresIn: TICKET_MS,
  });

  router.post('/community/sso', (req, res) => {
    const { user, store } = req;
    const url = new URL(settings.COMMUNITY_URL);
    url.searchParams.set(
      'ticket',
      sign({
        jti: randomUUID(),
        sub: user.id,
        name: user.displayName,
        accountNumber: store.accountNumber,
      }),
    );
    res.json({ url: url.href });
  });
};
