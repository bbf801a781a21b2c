import { limits, parsePastedList } from '@b2b/domain';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/Button';
import { FormScroll } from '../../../../components/FormScroll';
import { Notice } from '../../../../components/Notice';
import { Text } from '../../../../components/Text';
import { TextField } from '../../../../components/TextField';
import { listResolved, listTyped } from '../../../../features/pastedList';
import { useErrorText } from '../../../../hooks/useErrorText';
import { useOnline } from '../../../../hooks/useOnline';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { useLookUpProductsMutation } from '../../../../services/productApi';

const styles = StyleSheet.create({ box: { height: 260 } });

export function PasteStep(): ReactElement {
  const { t } = useTranslation();
  const { errorText } = useErrorText();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const text = useAppSelector(state => state.pastedList.text);
  const [lookUp, { isLoading, error }] = useLookUpProductsMutation();
  const count = useMemo(() => parsePastedList(text, limits.pastedLines + 1).length, [text]);
  const tooLong = count > limits.pastedLines;

  async function find(): Promise<void> {
    const { data } = await lookUp({ body: { text } });
    if (data) dispatch(listResolved(data.lines));
  }

  return (
    <FormScroll
      footer={
        <>
          {error && <Notice tone="bad">{errorText(error)}</Notice>}
          <Button
            icon="magnify"
            label={t('pastedList.find')}
            busy={isLoading}
            disabled={count === 0 || tooLong || !online}
            onPress={find}
          />
        </>
      }
    >
      <Text tone="muted">{t('pastedList.intro')}</Text>
      <TextField
        multiline
        label={t('pastedList.field')}
        placeholder={t('pastedList.example')}
        hint={
          count > 0
            ? t('pastedList.lines', { count })
            : t('pastedList.hint', { count: limits.pastedLines })
        }
        error={tooLong ? t('pastedList.tooLong', { count: limits.pastedLines }) : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        style={styles.box}
        value={text}
        onChangeText={typed => dispatch(listTyped(typed))}
      />
    </FormScroll>
  );
}
