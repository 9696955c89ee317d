/** A phone does not say which page a link was on. */
export const cameFrom = () => false;
