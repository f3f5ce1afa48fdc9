import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

export function useServices() {
    return useContext(ServicesContext);
}
