import type { Rfq } from '@b2b/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useOnline } from '../../../hooks/useOnline';
import { useCloseRfqMutation } from '../../../services/rfqApi';
import { closeInTurn } from '../../../utils/closeInTurn';
import { ReasonSheet } from './ReasonSheet';

export function CloseRfqButton({
  rfq,
  onClosed,
}: {
  rfq: Rfq;
  onClosed: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [closeRfq] = useCloseRfqMutation();
  const [asking, setAsking] = useState(false);
  const stopAsking = (): void => setAsking(false);
  const label = t('rfqs.close');
  return (
    <>
      {asking && (
        <ReasonSheet
          title={label}
          consequence={t('rfqs.closeHint')}
          confirmLabel={label}
          doneMessage={t('rfqs.closed', { number: rfq.number })}
          send={body => closeRfq({ params: { id: rfq.id }, body }).unwrap()}
          onDone={closeInTurn(stopAsking, onClosed)}
          onClose={stopAsking}
        />
      )}
      <Button
        danger
        variant="outlined"
        label={label}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
    </>
  );
}
