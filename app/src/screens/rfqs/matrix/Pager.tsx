import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { CellText } from './cells';
import type { Geometry } from './geometry';

const WIDTH_FOR_BOTH_ARROWS = 170;

interface PagerProps {
  first: number;
  count: number;
  geometry: Geometry;
  onShow: (first: number) => void;
}

/** Forwards, it starts over after the last quote, so one button is enough on a phone. */
export function Pager({ first, count, geometry, onShow }: PagerProps): ReactElement | null {
  const { t } = useTranslation();
  const { perPage, itemWidth } = geometry;
  if (count <= perPage) return null;
  const lastFirst = count - perPage;
  const range = perPage > 1 ? `${first + 1}–${first + perPage}` : first + 1;
  const page = t('quotes.page', { range, all: count });
  return (
    <View className="flex-row items-center">
      {itemWidth >= WIDTH_FOR_BOTH_ARROWS && (
        <IconButton
          icon="chevron-left"
          tone="accent"
          label={t('quotes.previousQuotes')}
          disabled={first === 0}
          onPress={() => onShow(Math.max(0, first - perPage))}
        />
      )}
      <Pressable
        role="button"
        aria-label={`${page}. ${t('quotes.nextQuotes')}`}
        className="min-h-11 shrink flex-row items-center active:opacity-60"
        onPress={() => onShow(first >= lastFirst ? 0 : Math.min(lastFirst, first + perPage))}
      >
        <CellText tone="accent" className="shrink font-semibold text-[12px] leading-[16px]">
          {page}
        </CellText>
        <Icon name={first >= lastFirst ? 'page-first' : 'chevron-right'} size={20} tone="accent" />
      </Pressable>
    </View>
  );
}
