import { Fragment } from 'react';

/** The app is upright, so its cards stay one above the other. */
export const SideBySide = Fragment;
