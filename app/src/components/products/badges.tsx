import type { Item, StockState } from '@b2b/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme/tones';
import { Badge } from '../Badge';

const stockTones: Record<StockState, Tone> = { in_stock: 'good', low: 'warning', out: 'bad' };

export const StockBadge = memo(({ state }: { state: StockState }): ReactElement => {
  const { t } = useTranslation();
  return <Badge tone={stockTones[state]} label={t(`common.stockStates.${state}`)} />;
});

export const PriceSourceBadge = memo(
  ({ source }: { source: Item['priceSource'] }): ReactElement => {
    const { t } = useTranslation();
    return (
      <Badge
        tone={source === 'contract' ? 'accent' : 'neutral'}
        label={t(`product.priceSources.${source}`)}
      />
    );
  },
);

export function ArchivedBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge icon="archive-outline" label={t('product.archived')} />;
}

export const BoughtBadge = memo((): ReactElement => {
  const { t } = useTranslation();
  return <Badge icon="history" label={t('product.boughtBefore')} />;
});
