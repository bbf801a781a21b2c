import {
  endpoints,
  type FieldProblem,
  fieldProblem,
  limits,
  pastDateProblems,
  quantityProblem,
} from '@b2b/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { v4 as uuid } from 'uuid';
import { FormList } from '../../components/FormScroll';
import { IconButton } from '../../components/IconButton';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useToast } from '../../context/ToastContext';
import {
  type AskedLine,
  draftCleared,
  keyOfLine,
  packSizeOf,
  sendingTried,
  termsSet,
} from '../../features/rfqDraft';
import { DiscardQuestion } from '../../forms/DiscardQuestion';
import { FormDate, FormText } from '../../forms/fields';
import { Form } from '../../forms/Form';
import { SubmitButton } from '../../forms/SubmitButton';
import { type Failure, useForm } from '../../forms/useForm';
import { useErrorText } from '../../hooks/useErrorText';
import { useOnline } from '../../hooks/useOnline';
import { useAppDispatch, useAppSelector, useAppStore } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { Screen } from '../../navigation/Screen';
import { fieldProblemsOf } from '../../services/apiError';
import { useCreateRfqMutation } from '../../services/rfqApi';
import { AddLines } from './components/AddLines';
import { DraftLine } from './components/DraftLine';

function lineProblems(lines: AskedLine[]): FieldProblem[] {
  return lines.flatMap((line, index) => {
    const problem = quantityProblem(line.qty, packSizeOf(line));
    return problem ? fieldProblem(`lines.${index}.qty`, problem) : [];
  });
}

/** Finds a line by what was sent, since lines may have been removed since. */
function objectionTo(line: AskedLine, failure: Failure | undefined): FieldProblem | undefined {
  if (!failure) return undefined;
  const path = `lines.${failure.values.lines.indexOf(line)}.`;
  return fieldProblemsOf(failure.error).find(problem => problem.path.startsWith(path));
}

/** The store holds the draft, so leaving loses nothing. The form checks and sends it. */
export function NewRfqScreen(): ReactElement {
  const { t } = useTranslation();
  const { problemText } = useErrorText();
  const dispatch = useAppDispatch();
  const { persistor } = useAppStore();
  const navigation = useNavigation();
  const toast = useToast();
  const today = useToday();
  const online = useOnline();
  const {
    idempotencyKey: triedKey,
    lines,
    neededBy,
    note,
  } = useAppSelector(state => state.rfqDraft);
  const [createRfq] = useCreateRfqMutation();
  const [discarding, setDiscarding] = useState(false);

  const form = useForm({
    schema: endpoints.createRfq.body,
    initialValues: { lines, neededBy, note },
    toInput: values => ({
      ...values,
      lines: values.lines.map(line =>
        'product' in line ? { productId: line.product.id, qty: line.qty } : line,
      ),
    }),
    extraProblems: values => [
      ...lineProblems(values.lines),
      ...pastDateProblems('neededBy', values.neededBy, today),
    ],
    onSubmit: async body => {
      const idempotencyKey = triedKey ?? uuid();
      dispatch(sendingTried(idempotencyKey));
      // A restart must find the key while the RFQ may exist, and no draft once it is shown.
      await persistor.flush();
      const { id, number } = await createRfq({ body, idempotencyKey }).unwrap();
      dispatch(draftCleared());
      await persistor.flush();
      toast(t('rfqs.draft.sent', { number }));
      // With a target it replaces this screen or none, should the member have left meanwhile.
      navigation.dispatch({
        ...StackActions.replace('Rfq', { id }),
        target: navigation.getState()?.key,
      });
    },
  });
  const { setFieldValue, values } = form;
  useEffect(() => void setFieldValue('lines', lines), [setFieldValue, lines]);
  useEffect(() => {
    dispatch(termsSet({ neededBy: values.neededBy, note: values.note }));
  }, [dispatch, values.neededBy, values.note]);

  function discard(): void {
    setDiscarding(false);
    dispatch(draftCleared());
    navigation.navigate('Rfqs');
  }

  return (
    <Screen
      title={t('rfqs.new')}
      trailing={
        lines.length > 0 && (
          <IconButton
            tone="inverse"
            icon="trash-can-outline"
            label={t('rfqs.draft.discard')}
            onPress={() => setDiscarding(true)}
          />
        )
      }
    >
      <Form form={form}>
        <FormList
          data={lines}
          extraData={form.status}
          keyExtractor={keyOfLine}
          renderItem={({ item }) => {
            const objection = objectionTo(item, form.status);
            return <DraftLine line={item} objection={objection && problemText(objection)} />;
          }}
          ListHeaderComponent={
            <View className="gap-4 pb-1">
              <FormDate name="neededBy" label={t('rfqs.neededBy')} min={today} />
              <SectionTitle
                title={t('rfqs.items')}
                trailing={
                  lines.length > 0 && (
                    <Text variant="caption">{t('rfqs.lineCount', { count: lines.length })}</Text>
                  )
                }
              />
            </View>
          }
          ListEmptyComponent={<Text tone="muted">{t('rfqs.draft.empty')}</Text>}
          ListFooterComponent={
            <View className="gap-4 pt-1">
              <AddLines lines={lines} />
              <FormText
                multiline
                name="note"
                label={t('rfqs.draft.note')}
                maxLength={limits.longTextLength}
              />
            </View>
          }
          footer={
            <>
              {!online && <Text variant="caption">{t('rfqs.draft.offline')}</Text>}
              <SubmitButton
                icon="send"
                label={t('rfqs.draft.send')}
                disabled={lines.length === 0}
              />
            </>
          }
        />
      </Form>
      <DiscardQuestion
        visible={discarding}
        onDiscard={discard}
        onKeep={() => setDiscarding(false)}
      />
    </Screen>
  );
}
