import { addDays, daysBetween, limits, type Rfq } from '@b2b/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { FormDate, FormText } from '../../../forms/fields';
import { FormInteger } from '../../../forms/numberFields';
import { useToday } from '../../../hooks/useToday';
import { dotted } from '../../../utils/dotted';
import { timeliness, useWording } from '../wording';

const HALF = 'grow basis-40';

/** What the customer asked for, and everything of a quote but its prices. */
export function Terms({ rfq, leadDays }: { rfq: Rfq; leadDays: unknown }): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const today = useToday();
  const arrivesOn =
    typeof leadDays === 'number' && leadDays <= limits.leadDays && addDays(today, leadDays);
  const arrival = arrivesOn
    ? dotted(
        format.shortDay(arrivesOn),
        timeliness(Math.max(0, daysBetween(rfq.neededBy, arrivesOn)), wording),
      )
    : undefined;
  return (
    <>
      <Card>
        <Text variant="heading">{dotted(rfq.number, rfq.companyName)}</Text>
        <Text variant="caption">
          {dotted(rfq.createdByName, t('rfqs.neededOn', { day: format.day(rfq.neededBy) }))}
        </Text>
        {rfq.note ? (
          <Text selectable className="mt-1">
            {rfq.note}
          </Text>
        ) : null}
      </Card>
      <View className="flex-row flex-wrap gap-3">
        <FormInteger
          name="leadDays"
          label={t('quotes.form.leadDays')}
          hint={arrival}
          className={HALF}
        />
        <FormDate name="validUntil" label={t('quotes.validUntil')} min={today} className={HALF} />
      </View>
      <View className="flex-row flex-wrap gap-3">
        <FormText
          name="label"
          label={t('quotes.form.label')}
          maxLength={limits.shortTextLength}
          className={HALF}
        />
        <FormText
          name="note"
          label={t('quotes.form.note')}
          maxLength={limits.longTextLength}
          className={HALF}
        />
      </View>
    </>
  );
}
