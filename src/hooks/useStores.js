import { createContext, useContext } from 'react';

export const StoresContext = createContext(null);

export function useStores() {
    return useContext(StoresContext);
}
