import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { Button } from '../../../components/Button';

/** The phone's own share sheet, which also offers Copy. */
export function PassOnButton({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="outlined"
      icon="share-variant"
      label={t('team.shareLink')}
      onPress={() => Share.share({ message: url })}
    />
  );
}
