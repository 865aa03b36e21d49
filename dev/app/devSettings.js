/**
 * Where the launcher started the dev servers.
 *
 * Metro serves the environment variable fresh in development, but inlines and caches it in an
 * export. The launcher therefore sets a global in the exported page instead.
 *
 * @type {{ apiUrl: string, fakesUrl: string, isOffline: boolean }}
 */
export const devSettings =
  globalThis.tuckreelDevSettings ?? JSON.parse(process.env.EXPO_PUBLIC_DEV_SETTINGS);
