import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from './Icon';

interface ProductImageProps {
  /** An absolute address. */
  uri: string | null | undefined;
  /** The side of the square. Without it, the picture is as wide as its parent. */
  size?: number;
  /** Left out where the product's name stands next to the picture. */
  label?: string;
  className?: string;
}

export function ProductImage({ uri, size, label, className }: ProductImageProps): ReactElement {
  const [failedUri, setFailedUri] = useState<string>();
  const isShown = uri && uri !== failedUri;
  return (
    <View
      className={twMerge(
        'items-center justify-center overflow-hidden rounded-xl',
        isShown ? 'bg-mat' : 'bg-raised',
        size === undefined && 'aspect-square w-full rounded-2xl',
        className,
      )}
      style={size !== undefined && { width: size, height: size }}
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
    >
      {isShown ? (
        <Image
          source={{ uri }}
          resizeMode="contain"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="package-variant-closed" size={size ? size / 2 : 96} />
      )}
    </View>
  );
}
