import type { Rfq } from '@b2b/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { FormList } from '../../../components/FormScroll';
import { ProductImage } from '../../../components/ProductImage';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { imageUrl } from '../../../services/imageUrl';
import { dotted } from '../../../utils/dotted';
import { Verdict } from '../comparison/Verdict';
import { knownPricesOf, quantityOf, useWording } from '../wording';
import { RfqFacts } from './RfqFacts';

/** An RFQ that has no quote to compare yet. */
export function AskedItems({ rfq, footer }: { rfq: Rfq; footer: ReactNode }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  return (
    <FormList
      data={rfq.lines}
      footer={footer}
      ListHeaderComponent={
        <View className="gap-3 pb-1">
          <Verdict rfq={rfq} />
          <RfqFacts rfq={rfq} />
          <SectionTitle
            title={t('rfqs.items')}
            trailing={
              <Text variant="caption">{t('rfqs.lineCount', { count: rfq.lines.length })}</Text>
            }
          />
        </View>
      }
      renderItem={({ item: line }) => (
        <Card className="flex-row items-center gap-3">
          {line.productId && <ProductImage uri={imageUrl(line.thumbnailUrl)} size={44} />}
          <View className="flex-1">
            <Text variant="strong">{line.name}</Text>
            <Text variant="caption">
              {dotted(line.sku || t('rfqs.freeText'), ...knownPricesOf(line, wording))}
            </Text>
          </View>
          <Text variant="heading" className="max-w-[35%] text-right">
            {quantityOf(line, wording)}
          </Text>
        </Card>
      )}
    />
  );
}
