import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '../../../../components/IconButton';
import { ProductImage } from '../../../../components/ProductImage';
import { imageUrl } from '../../../../services/imageUrl';

const SLIDE = { duration: 200 };
/** A swipe counts for where it would have got to this much later. */
const CARRY_SECONDS = 0.2;
/** The share of the width that turns to the next image. */
const TURN_AT = 0.25;

const styles = StyleSheet.create({ strip: { flexDirection: 'row' } });

interface GalleryProps {
  paths: readonly string[];
  /** Otherwise it is flat, to leave room for the price below it. */
  square: boolean;
}

function Slides({ paths, shape }: { paths: readonly string[]; shape: string }): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [wanted, setWanted] = useState(0);
  const last = paths.length - 1;
  const index = Math.min(wanted, last);
  /** In images from the first, so that it holds when the device turns. */
  const position = useSharedValue(0);
  useEffect(() => position.set(withTiming(index, SLIDE)), [position, index]);

  const swipe = usePanGesture({
    activeOffsetX: [-10, 10],
    failOffsetY: [-16, 16],
    onUpdate: ({ translationX }) => {
      'worklet';
      position.set(Math.max(0, Math.min(index - translationX / width, last)));
    },
    onDeactivate: ({ translationX, velocityX }) => {
      'worklet';
      const travel = -(translationX + velocityX * CARRY_SECONDS) / width;
      const turn = Math.abs(travel) > TURN_AT ? Math.sign(travel) : 0;
      const next = Math.max(0, Math.min(index + turn, last));
      position.set(withTiming(next, SLIDE));
      scheduleOnRN(setWanted, next);
    },
  });
  const shift = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * width }] }));

  return (
    <View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View
          testID="gallery"
          collapsable={false}
          className="overflow-hidden rounded-2xl"
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
        >
          <Animated.View style={[styles.strip, shift]}>
            {paths.map((path, at) => (
              <ProductImage
                key={path}
                uri={Math.abs(at - index) <= 1 ? imageUrl(path) : null}
                label={
                  at === index
                    ? t('product.image', { number: at + 1, total: paths.length })
                    : undefined
                }
                className={shape}
              />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      {last > 0 && (
        <View className="flex-row items-center justify-center gap-1.5">
          <IconButton
            icon="chevron-left"
            label={t('product.previousImage')}
            disabled={index === 0}
            onPress={() => setWanted(index - 1)}
          />
          {paths.map((path, at) => (
            <View
              key={path}
              className={`h-1.5 rounded-full ${at === index ? 'w-4 bg-accent' : 'w-1.5 bg-field'}`}
            />
          ))}
          <IconButton
            icon="chevron-right"
            label={t('product.nextImage')}
            disabled={index === last}
            onPress={() => setWanted(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

/** A product's images, turned by a swipe or by buttons. Only the neighbours of the shown one load. */
export function Gallery({ paths, square }: GalleryProps): ReactElement {
  const { t } = useTranslation();
  if (paths.length > 0) return <Slides paths={paths} shape={square ? '' : 'aspect-[3/2]'} />;
  return (
    <ProductImage
      uri={null}
      label={t('product.noImage')}
      className={square ? undefined : 'aspect-[5/2]'}
    />
  );
}
