import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ILLUSTRATION_FILES, type IllustrationName } from './illustration-files';

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

export function Illustration({ name, size }: IllustrationProps): ReactNode {
  return (
    <Image
      source={ILLUSTRATION_FILES[name]}
      recyclingKey={name}
      contentFit="contain"
      accessibilityLabel=""
      style={{ width: size, height: size }}
    />
  );
}
