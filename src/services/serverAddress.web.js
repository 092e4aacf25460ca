/** The web app is served by the server that it talks to. */
export const serverAddress = () => location.origin;
