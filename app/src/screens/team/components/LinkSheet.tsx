import type { IssuedLink } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useToast } from '../../../context/ToastContext';
import { useFormat } from '../../../hooks/useFormat';
import { mailto } from '../mailto';
import { PassOnButton } from './PassOnButton';

interface LinkSheetProps {
  title: string;
  link: IssuedLink;
  email: string;
  subject: string;
  /** The mail's text above the link. */
  opening: string;
  onClose: () => void;
}

/** The server sends no mail and keeps no link, so this is the one chance to pass it on. */
export function LinkSheet({
  title,
  link,
  email,
  subject,
  opening,
  onClose,
}: LinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const time = useFormat().instant(link.expiresAt);

  function openMail(): void {
    const mail = mailto(email, subject, [opening, link.url, t('team.mailExpiry', { time })]);
    Linking.openURL(mail).catch(() => toast(t('team.noMailApp'), { tone: 'bad' }));
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button variant="quiet" label={t('common.done')} onPress={onClose} />}
    >
      <Text>{t('team.linkAdvice', { email, time })}</Text>
      <View className="rounded-xl bg-raised p-3">
        <Text selectable variant="strong">
          {link.url}
        </Text>
      </View>
      <View className="gap-2">
        <Button icon="email-outline" label={t('team.openMail')} onPress={openMail} />
        <PassOnButton url={link.url} />
      </View>
    </Sheet>
  );
}
