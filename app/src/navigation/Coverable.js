import { Fragment } from 'react';

/** On a phone, the navigators themselves set a covered screen aside. */
export const Coverable = Fragment;
