import { requireHttpsUrl } from './requireHttpsUrl';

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
  if (isDevelopment && !configuredUrl && metroHostUri) {
    return `http://${metroHostUri.replace(/:\d+$/, '')}:${developmentPort}`;
  }
  const url = isDevelopment && configuredUrl ? configuredUrl : requireHttpsUrl(configuredUrl);
  return url.replace(/\/+$/, '');
}
