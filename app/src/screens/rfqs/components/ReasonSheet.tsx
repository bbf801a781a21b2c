import { limits, reasonBody } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Text } from '../../../components/Text';
import { useToast } from '../../../context/ToastContext';
import { FormText } from '../../../forms/fields';
import { FormSheet } from '../../../forms/FormSheet';
import { useForm } from '../../../forms/useForm';

interface ReasonSheetProps {
  title: string;
  consequence: string;
  confirmLabel: string;
  doneMessage: string;
  send: (body: z.output<typeof reasonBody>) => Promise<unknown>;
  onDone: () => void;
  onClose: () => void;
}

/** Asks before an RFQ is closed or a quote withdrawn, and takes the reason. */
export function ReasonSheet({
  title,
  consequence,
  confirmLabel,
  doneMessage,
  send,
  onDone,
  onClose,
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const form = useForm({
    schema: reasonBody,
    initialValues: { reason: '' },
    onSubmit: async body => {
      await send(body);
      toast(doneMessage);
      onDone();
    },
  });
  return (
    <FormSheet {...{ form, title, onClose }} submit={{ label: confirmLabel, danger: true }}>
      <Text>{consequence}</Text>
      <FormText
        multiline
        name="reason"
        label={t('rfqs.optionalReason')}
        maxLength={limits.longTextLength}
      />
    </FormSheet>
  );
}
