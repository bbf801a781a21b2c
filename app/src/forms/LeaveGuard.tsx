import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { type ReactElement, useState } from 'react';
import { DiscardQuestion } from './DiscardQuestion';

/** Inside the form of a screen, asks before Back or another selection discards what was typed. */
export function LeaveGuard(): ReactElement {
  const navigation = useNavigation();
  const { dirty, isSubmitting } = useFormikContext();
  const [held, setHeld] = useState<NavigationAction>();
  usePreventRemove(dirty && !isSubmitting, ({ data }) => setHeld(data.action));
  return (
    <DiscardQuestion
      visible={held !== undefined}
      onKeep={() => setHeld(undefined)}
      onDiscard={() => held && navigation.dispatch(held)}
    />
  );
}
