import { useQuery } from '@tanstack/react-query';
import { Image } from 'react-native';
import { useServices } from '../../contexts/services.js';

/** A stored photo, or `whenMissing` if its file is gone. */
export function Photo({ name, whenMissing, ...image }) {
  const { photos } = useServices();
  const { data: source, isError } = useQuery({
    queryKey: ['photo', name],
    queryFn: () => photos.source(name),
    staleTime: 'static',
  });
  return isError ? whenMissing : <Image accessibilityLabel="Photo" source={source} {...image} />;
}
