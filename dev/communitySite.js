// Plays the community site, and makes the checks that the real one must.
import { randomUUID } from 'node:crypto';
import { createVerifier } from 'fast-jwt';
import escape from 'lodash/escape.js';

const page = (heading, body) => `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<body style="font: 16px/1.5 system-ui; max-width: 40em; margin: auto; padding: 16px">
<h2>${escape(heading)}</h2>${body}`;

const TOPICS = `<p>This page stands in for the wholesaler's community site.</p>
<h3>Handling the amoxicillin suspension shortage</h3><p>14 replies</p>
<h3>What is on your DSCSA receiving checklist?</h3><p>9 replies</p>
<p><a href="https://example.com/">A link to another site</a></p>`;

export const communitySite = secret => {
  const verify = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    allowedAud: 'amberline-community',
    requiredClaims: ['exp', 'jti', 'aud'],
  });
  const usedTickets = new Set();
  const visitors = new Map();

  const admit = ticket => {
    const claims = verify(ticket);
    if (usedTickets.has(claims.jti)) {
      throw new Error('This link has already been used.');
    }
    usedTickets.add(claims.jti);
    return claims;
  };

  return (req, res) => {
    if (!req.query.ticket) {
      const name = visitors.get(
        /visitor=([\w-]+)/.exec(req.get('Cookie'))?.[1],
      );
      res
        .status(name ? 200 : 403)
        .send(
          name
            ? page(`Welcome, ${name}`, TOPICS)
            : page('Not signed in', 'Open the community from the app.'),
        );
      return;
    }
    try {
      const visitor = randomUUID();
      visitors.set(visitor, admit(req.query.ticket).name);
      // The ticket leaves the address, so that Reload and Back don't present it again.
      res.cookie('visitor', visitor, { httpOnly: true }).redirect(req.path);
    } catch (error) {
      res.status(403).send(page('Not signed in', escape(error.message)));
    }
  };
};
