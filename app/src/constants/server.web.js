// The server serves the web app itself.
export const API_URL = window.location.origin;
