/** A phone's return key starts a new line. */
export const onEnter = () => undefined;
