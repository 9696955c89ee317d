import { createContext, use } from 'react';

// A context and not a selector, so that at sign-out a screen is unmounted before it can see no user.
export const UserContext = createContext(null);

export const useUser = () => use(UserContext);
