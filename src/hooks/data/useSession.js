import { createContext, useContext, useSyncExternalStore } from 'react';

export const SessionContext = createContext(null);

/** The session's state, with its `start`, `signIn` and `signOut`. */
const useSession = () => {
  const session = useContext(SessionContext);
  return {
    ...session,
    ...useSyncExternalStore(session.subscribe, session.getState),
  };
};

export default useSession;
