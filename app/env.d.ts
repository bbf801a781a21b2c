declare module '@env' {
  /** The server's address, inlined from `app/.env`. The web build uses its own origin instead. */
  export const API_URL: string | undefined;
}
