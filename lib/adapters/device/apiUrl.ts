const DEFAULT_DEVELOPMENT_PORT = '8000';

interface ApiUrlSources {
  /** `EXPO_PUBLIC_API_URL` */
  configuredUrl: string | undefined;
  /** `EXPO_PUBLIC_API_PORT` */
  developmentPort: string | undefined;
  /** Host and port of the Metro server that delivered the bundle. */
  metroHostUri: string | undefined;
  isDevelopment: boolean;
}

/** A release build requires an HTTPS address. A development build defaults to Metro's host. */
export function resolveApiUrl({
  configuredUrl,
  developmentPort = DEFAULT_DEVELOPMENT_PORT,
  metroHostUri,
  isDevelopment,
}: ApiUrlSources): string {
  if (configuredUrl && (isDevelopment || configuredUrl.startsWith('https://'))) {
    return configuredUrl.replace(/\/+$/, '');
  }
  if (isDevelopment && metroHostUri) {
    return `http://${metroHostUri.replace(/:\d+$/, '')}:${developmentPort}`;
  }
  throw new Error(`EXPO_PUBLIC_API_URL must start with https://, got ${configuredUrl}`);
}
