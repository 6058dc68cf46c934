import { requestSignIn } from '../../api/auth';
import { createSignedInHttp } from '../../api/signedInHttp';
import { checkFormat } from '../../offline/format';
import { openShelf } from '../../offline/storage';
import { openWorkspace } from '../../offline/workspace';
import { catalogChanged } from '../slices/catalogSlice';
import { watchedHttp } from '../slices/connectionSlice';
import { loadCounts } from '../slices/countsSlice';
import { outboxChanged, storageReported } from '../slices/outboxSlice';
import { loadPersonal } from '../slices/personalSlice';
import { loadPrintJobs } from '../slices/printJobsSlice';
import { readsChanged } from '../slices/readsSlice';
import {
  signedIn,
  signedOut,
  signingOut,
  startFailed,
} from '../slices/sessionSlice';
import { loadSettings, saveSettings } from '../slices/settingsSlice';
import { dropForeignPairings } from './pairing';
import { restoreEssentials } from './sync';

const storageListener = dispatch => (shelf, isWorking) =>
  dispatch(storageReported({ shelf, isWorking }));

// The profile is kept beside the refresh token, so that the app can open offline.
const keepSignIn =
  ({ refreshToken, user, store }) =>
  (dispatch, _getState, { services }) =>
    services.keychain.write(JSON.stringify({ refreshToken, user, store })).then(
      () => storageListener(dispatch)('keychain', true),
      () => storageListener(dispatch)('keychain', false),
    );

// The user's drafts and waiting changes stay in storage for their next sign-in.
const leave = notice => async (dispatch, _getState, extra) => {
  dispatch(signingOut());
  await Promise.allSettled([
    extra.workspace.close(),
    extra.services.keychain.clear(),
  ]);
  dispatch(signedOut(notice));
};

const enter = signIn => async (dispatch, _getState, extra) => {
  const http = createSignedInHttp(dispatch(watchedHttp()), signIn, {
    onRenewed: renewed => {
      dispatch(signedIn({ user: renewed.user, store: renewed.store }));
      return dispatch(keepSignIn(renewed));
    },
    onEnded: error => dispatch(leave(error.message)),
  });
  const { user, store } = signIn;
  extra.workspace = await openWorkspace({
    storage: extra.services.storage,
    http,
    user,
    store,
    listeners: {
      onReads: records => dispatch(readsChanged(records)),
      onOutbox: entries => dispatch(outboxChanged(entries)),
      onCatalog: state => dispatch(catalogChanged(state)),
      onStorage: storageListener(dispatch),
    },
  });
  await dispatch(loadPersonal());
  await dispatch(loadCounts());
  await dispatch(loadPrintJobs());
  await dispatch(restoreEssentials());
  dispatch(signedIn({ user, store }));
};

export const startApp = () => async (dispatch, _getState, extra) => {
  const { storage, keychain } = extra.services;
  try {
    // iOS keeps the keychain when an app is deleted, and a fresh install must start signed out.
    await checkFormat(storage, keychain.clear);
    extra.deviceShelf = await openShelf(
      storage,
      'settings',
      storageListener(dispatch),
    );
    await dispatch(loadSettings());
    await dispatch(dropForeignPairings());
    const kept = await keychain.read();
    await dispatch(kept ? enter(JSON.parse(kept)) : signedOut(null));
  } catch (error) {
    dispatch(startFailed(error.message));
  }
};

/** Android can rebuild the app inside a process that lives on, and two outboxes must not run at once. */
export const stopApp =
  () =>
  (_dispatch, _getState, { workspace }) => {
    workspace?.close();
  };

export const signIn =
  ({ username, password, remember }) =>
  async dispatch => {
    const reply = await requestSignIn(dispatch(watchedHttp()), {
      username,
      password,
    });
    await dispatch(
      saveSettings({ rememberedUsername: remember ? username : null }),
    );
    await dispatch(keepSignIn(reply));
    await dispatch(enter(reply));
  };

export const signedInHttp =
  () =>
  (_dispatch, _getState, { workspace }) =>
    workspace.http;

export const signOut =
  () =>
  (dispatch, _getState, { workspace }) => {
    // Offline, the server's session simply expires: the device forgets its only key to it.
    workspace.http.revoke().catch(() => {});
    return dispatch(leave(null));
  };
