import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Image, type ImageSize } from 'react-native';

/** Downloads the image, so it makes no request until isEnabled. */
export function useImageSize(uri: string, isEnabled: boolean): UseQueryResult<ImageSize> {
  return useQuery({
    queryKey: ['imageSize', uri],
    queryFn: () =>
      new Promise<ImageSize>((resolve, reject) =>
        Image.getSize(
          uri,
          (width, height) => resolve({ width, height }),
          (cause) => reject(new Error('uri is not a loadable image', { cause })),
        ),
      ),
    enabled: isEnabled,
  });
}
