// The profile is kept beside the refresh token, so that the app can open offline.

/** Answers whether it was saved. */
export const keepSignIn = (keychain, { refreshToken, user, store }) =>
  keychain.write(JSON.stringify({ refreshToken, user, store })).then(
    () => true,
    () => false,
  );

/** Null if there is none. One that can't be read counts as none, since signing in again mends it. */
export const readKeptSignIn = async keychain => {
  const text = await keychain.read();
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};
