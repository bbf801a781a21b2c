import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Clipboard } from 'react-native';
import { Button } from '../../../components/Button';
import { useToast } from '../../../context/ToastContext';

/** Unlike `navigator.clipboard`, react-native-web's also works on a server without HTTPS. */
export function PassOnButton({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  return (
    <Button
      variant="outlined"
      icon="content-copy"
      label={t('team.copyLink')}
      onPress={() => {
        Clipboard.setString(url);
        toast(t('team.linkCopied'));
      }}
    />
  );
}
