import type { FormikValues } from 'formik';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../components/Sheet';
import { closeInTurn } from '../utils/closeInTurn';
import { DiscardQuestion } from './DiscardQuestion';
import { Form } from './Form';
import { SubmitButton, type SubmitButtonProps } from './SubmitButton';
import type { FormState } from './useForm';

interface FormSheetProps<Values> {
  form: FormState<Values>;
  title: string;
  /** The button is a plain "Save" unless this says otherwise. */
  submit?: Partial<SubmitButtonProps>;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted. Asks before closing discards what was typed. */
export function FormSheet<Values extends FormikValues>({
  form,
  title,
  submit,
  onClose,
  children,
}: FormSheetProps<Values>): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const stopAsking = (): void => setAsking(false);
  return (
    <Form form={form}>
      <Sheet
        visible
        title={title}
        onClose={() => (form.dirty ? setAsking(true) : onClose())}
        footer={<SubmitButton label={t('common.save')} {...submit} />}
      >
        {children}
        <DiscardQuestion
          visible={asking}
          onDiscard={closeInTurn(stopAsking, onClose)}
          onKeep={stopAsking}
        />
      </Sheet>
    </Form>
  );
}
