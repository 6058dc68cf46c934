import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** The device's camera, printer and the rest, as the entry point handed them in. */
const useServices = () => useContext(ServicesContext);

export default useServices;
