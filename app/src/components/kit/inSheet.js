import { createContext } from 'react';

export const InSheet = createContext(false);
