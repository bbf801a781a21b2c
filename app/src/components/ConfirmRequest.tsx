import { type ComponentProps, type ReactElement, useState } from 'react';
import { useErrorText } from '../hooks/useErrorText';
import { useOnline } from '../hooks/useOnline';
import { ConfirmSheet } from './ConfirmSheet';
import { Notice } from './Notice';

interface ConfirmRequestProps extends Pick<
  ComponentProps<typeof ConfirmSheet>,
  'title' | 'message' | 'confirmLabel' | 'onClose'
> {
  send: () => Promise<unknown>;
  /** Follows a success, in place of `onClose`. */
  onDone?: () => void;
}

/** Open while mounted. Asks before a request that destroys something, and says why it failed. */
export function ConfirmRequest({ send, onDone, ...sheet }: ConfirmRequestProps): ReactElement {
  const { errorText } = useErrorText();
  const online = useOnline();
  const [{ busy, error }, setState] = useState<{ busy?: boolean; error?: unknown }>({});

  function confirm(): void {
    setState({ busy: true });
    send().then(onDone ?? sheet.onClose, thrown => setState({ error: thrown }));
  }

  return (
    <ConfirmSheet visible danger busy={busy} disabled={!online} onConfirm={confirm} {...sheet}>
      {error ? <Notice tone="bad">{errorText(error)}</Notice> : null}
    </ConfirmSheet>
  );
}
