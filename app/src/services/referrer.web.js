/** Whether the app was opened by a link on this page of our own site. No other site can claim so. */
export const cameFrom = (path) => document.referrer.split('?')[0] === location.origin + path;
