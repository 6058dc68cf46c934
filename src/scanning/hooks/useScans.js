import { createContext, useContext } from 'react';

export const ScansContext = createContext(null);

/** The key `capture`, the scanner's `focus` and the scan `router`. Null while signed out. */
const useScans = () => useContext(ScansContext);

export default useScans;
