// Requests on behalf of one sign-in. The token lives only here, is renewed silently, one
// renewal at a time, and once closed nothing more is sent or delivered.
import { refreshSignIn, revokeSignIn } from './auth';
import { isAccessDenied, unreachable } from './errors';
import { httpOver } from './http';

export const createSignedInHttp = (http, signIn, { onRenewed, onEnded }) => {
  let { token, refreshToken } = signIn;
  let renewal = null;
  let isClosed = false;

  const checkOpen = () => {
    if (isClosed) {
      throw unreachable();
    }
  };

  const renewNow = async () => {
    try {
      const renewed = await refreshSignIn(http, refreshToken);
      checkOpen();
      ({ token, refreshToken } = renewed);
      await onRenewed(renewed);
    } catch (error) {
      if (isAccessDenied(error) && !isClosed) {
        onEnded(error);
      }
      throw error;
    } finally {
      renewal = null;
    }
  };

  const tokenOtherThan = async stale => {
    checkOpen();
    if (token === stale) {
      renewal ??= renewNow();
      await renewal;
    }
    return token;
  };

  /** Runs `call(headers)`, and once more with a new token if that one was turned away. */
  const authorize = async call => {
    const callWith = bearer => call({ Authorization: `Bearer ${bearer}` });
    const first = await tokenOtherThan(undefined);
    const result = await callWith(first).catch(async error => {
      if (!isAccessDenied(error)) {
        throw error;
      }
      return callWith(await tokenOtherThan(first));
    });
    checkOpen();
    return result;
  };

  return {
    ...httpOver((request, schema) =>
      authorize(headers => http.withHeaders(headers).send(request, schema)),
    ),
    authorize,
    renew: () => tokenOtherThan(token),
    revoke: () => revokeSignIn(http, refreshToken),
    close: () => {
      isClosed = true;
    },
  };
};
