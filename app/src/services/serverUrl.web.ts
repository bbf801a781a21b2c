/** In a browser, the server is the one that served the app. */
export const serverUrl = window.location.origin;
