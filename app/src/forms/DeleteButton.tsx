import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { ConfirmRequest } from '../components/ConfirmRequest';
import { closeInTurn } from '../utils/closeInTurn';

interface DeleteButtonProps {
  question: string;
  message: string;
  send: () => Promise<unknown>;
  onDone: () => void;
}

/** At the end of a form, deletes what the form edits. It asks first. */
export function DeleteButton({ question, onDone, ...request }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const stopAsking = (): void => setAsking(false);
  return (
    <>
      <Button
        danger
        variant="quiet"
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={() => setAsking(true)}
        className="self-start"
      />
      {asking && (
        <ConfirmRequest
          title={question}
          confirmLabel={t('common.delete')}
          onClose={stopAsking}
          onDone={closeInTurn(stopAsking, onDone)}
          {...request}
        />
      )}
    </>
  );
}
