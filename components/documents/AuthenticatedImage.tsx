import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';

import { useApi } from '@/store';

interface AuthenticatedImageProps extends Omit<ImageProps, 'source' | 'cachePolicy'> {
  /** The image's path on the server, from `api/filePaths`. */
  path: string;
}

/** An image that the server serves only with the session's token. It is never written to disk. */
export function AuthenticatedImage({ path, ...props }: AuthenticatedImageProps) {
  const api = useApi();
  const source = useMemo(() => api.getFileSource(path), [api, path]);
  return (
    <Image
      accessibilityLabel=""
      recyclingKey={path}
      source={source}
      cachePolicy="memory"
      {...props}
    />
  );
}
