// Who is signed in. Each sign-in gets a workspace and a store of its own, and signing out drops both.

/**
 * @typedef {object} SessionState
 * @property {'starting' | 'failed' | 'signedOut' | 'signedIn'} status
 * @property {string} [notice] - Why the app could not start, or why the user was signed out.
 * @property {string} [rememberedUsername] - While signed out.
 * @property {Workspace} [workspace] - While signed in.
 * @property {object} [store] - The Redux store, while signed in.
 */
import mitt from 'mitt';
import { requestSignIn } from '../api/auth';
import { createHttp } from '../api/http';
import { SETTINGS_FOLDER } from '../offline/folders';
import { upgradeStorage } from '../offline/format';
import { keepSignIn, readKeptSignIn } from '../offline/keptSignIn';
import { createFolder } from '../offline/storage';
import { createWorkspace } from '../offline/workspace';
import { toExpected } from '../utils/errors';
import { createStore } from './store';
import { openSavedWork } from './thunks/opening';

export const createSession = services => {
  const { storage, keychain, reportError } = services;
  const events = mitt();
  let state = { status: 'starting' };
  let workspace = null;

  const setState = next => {
    state = next;
    events.emit('change');
  };

  const settings = () => createFolder(storage, SETTINGS_FOLDER);

  const showSignIn = async notice =>
    setState({
      status: 'signedOut',
      notice,
      rememberedUsername: await settings().read('rememberedUsername'),
    });

  // The user's drafts and waiting changes stay in storage for their next sign-in.
  const leave = async notice => {
    setState({ status: 'starting' });
    await Promise.allSettled([workspace.close(), keychain.clear()]);
    await showSignIn(notice);
  };

  const enter = async signIn => {
    workspace?.close();
    workspace = createWorkspace(services, signIn, error =>
      leave(error.message),
    );
    const store = createStore({ services, workspace });
    await store.dispatch(openSavedWork());
    setState({ status: 'signedIn', workspace, store });
  };

  const start = async () => {
    try {
      // iOS keeps the keychain when an app is deleted, and a fresh install must start signed out.
      await upgradeStorage(storage, keychain.clear);
      const kept = await readKeptSignIn(keychain);
      await (kept ? enter(kept) : showSignIn());
    } catch (error) {
      setState({
        status: 'failed',
        notice: toExpected(error, reportError).message,
      });
    }
  };

  const signIn = async ({ username, password, remember }) => {
    const reply = await requestSignIn(createHttp(services), {
      username,
      password,
    });
    await settings().write({ rememberedUsername: remember ? username : null });
    await keepSignIn(keychain, reply);
    await enter(reply);
  };

  const signOut = () => {
    // Offline, the server's session simply expires: the device forgets its only key to it.
    workspace.http.revoke().catch(() => {});
    return leave();
  };

  return {
    getState: () => state,
    subscribe: listener => {
      events.on('change', listener);
      return () => events.off('change', listener);
    },
    start,
    /** Android can rebuild the app inside a process that lives on, and two outboxes must not run at once. */
    stop: () => {
      workspace?.close();
    },
    signIn,
    signOut,
  };
};
