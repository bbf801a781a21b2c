import { type Locale, locales } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/ChoiceField';
import { useToast } from '../../../context/ToastContext';
import { languageChosen, themeChosen } from '../../../features/preferences';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useUpdateProfileMutation } from '../../../services/profileApi';

// Each in its own language, so that anyone can find their way back.
const languageNames: Record<Locale, string> = { en: 'English', de: 'Deutsch' };
const themes = ['system', 'light', 'dark'] as const;

export function Preferences(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const { language, theme } = useAppSelector(state => state.preferences);
  const [updateProfile] = useUpdateProfileMutation();

  async function chooseLanguage(locale: Locale): Promise<void> {
    dispatch(languageChosen(locale));
    const { error } = await updateProfile({ body: { locale } });
    if (error) toast(t('account.languageNotSaved', { lng: locale }), { tone: 'warning' });
  }

  return (
    <Card className="gap-2 p-4">
      <ChoiceField
        label={t('account.language')}
        options={locales.map(value => ({ value, label: languageNames[value] }))}
        value={language}
        onChange={chooseLanguage}
      />
      <ChoiceField
        label={t('account.theme')}
        options={themes.map(value => ({ value, label: t(`account.themes.${value}`) }))}
        value={theme}
        onChange={chosen => dispatch(themeChosen(chosen))}
      />
    </Card>
  );
}
