import { createContext, useContext } from 'react';

export const WorkspaceContext = createContext(null);

/** @returns {Workspace} The signed-in user's. */
const useWorkspace = () => useContext(WorkspaceContext);

export default useWorkspace;
