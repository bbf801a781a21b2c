import { fieldProblem, limits, text } from '@b2b/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormText } from '../../../forms/fields';
import { FormSheet } from '../../../forms/FormSheet';
import { useForm } from '../../../forms/useForm';

const schema = z.object({ link: text(limits.longTextLength).min(1) });
const screens = { invite: 'AcceptInvite', reset: 'ResetPassword', setup: 'SetUp' } as const;

/** Finds the link in whatever was copied with it. */
const linkPattern = /\/(invite|reset|setup)\/([\w-]+)/;

export function PasteLinkSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({
    schema,
    initialValues: { link: '' },
    extraProblems: ({ link }) =>
      linkPattern.test(link) ? [] : [fieldProblem('link', { kind: 'invalid' })],
    onSubmit: ({ link }) => {
      const [, kind, token] = linkPattern.exec(link) as RegExpExecArray;
      onClose();
      navigation.navigate(screens[kind as keyof typeof screens], { token });
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('auth.useLink')}
      submit={{ label: t('auth.openLink'), worksOffline: true }}
      onClose={onClose}
    >
      <FormText
        name="link"
        label={t('auth.link')}
        hint={t('auth.linkHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        submits
      />
    </FormSheet>
  );
}
