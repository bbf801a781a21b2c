import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ListRow } from '../../../components/ListRow';
import { signOut } from '../../../features/signIn';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasUnsentEdits = useAppSelector(
    ({ cart, rfqDraft }) => cart.edits.length > 0 || rfqDraft.lines.length > 0,
  );
  const [asking, setAsking] = useState(false);
  const leave = (): void => dispatch(signOut());
  return (
    <>
      <ListRow
        danger
        icon="logout"
        chevron={false}
        title={t('auth.signOut')}
        onPress={() => (hasUnsentEdits ? setAsking(true) : leave())}
      />
      <ConfirmSheet
        danger
        visible={asking}
        title={t('account.signOutTitle')}
        message={t('account.signOutMessage')}
        confirmLabel={t('account.signOutAnyway')}
        onConfirm={leave}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
