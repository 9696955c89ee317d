/** The server names a browser by its User-Agent. */
export const DEVICE_NAME = undefined;
