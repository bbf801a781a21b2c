import type { ReactElement } from 'react';
import type { ChoiceFieldProps } from './ChoiceField';
import { RadioList } from './RadioList';
import { Sheet } from './Sheet';

interface ChoiceSheetProps<Value extends string> extends Pick<
  ChoiceFieldProps<Value>,
  'label' | 'options' | 'value' | 'onChange'
> {
  visible: boolean;
  onClose: () => void;
}

/** One of a few options, in a sheet that closes on the choice. */
export function ChoiceSheet<Value extends string>({
  visible,
  onChange,
  onClose,
  ...list
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <Sheet visible={visible} title={list.label} onClose={onClose}>
      <RadioList
        {...list}
        onChange={chosen => {
          onChange(chosen);
          onClose();
        }}
      />
    </Sheet>
  );
}
