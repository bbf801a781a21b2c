import { type IssuedLink, mayIssueResetLink, type TeamMember } from '@b2b/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ConfirmRequest } from '../../../components/ConfirmRequest';
import { Sheet } from '../../../components/Sheet';
import { useMember } from '../../../context/MemberContext';
import { useToast } from '../../../context/ToastContext';
import { useAttempt } from '../../../hooks/useAttempt';
import { useOnline } from '../../../hooks/useOnline';
import { useCreateResetLinkMutation, useUpdateMemberMutation } from '../../../services/teamApi';
import { closeInTurn } from '../../../utils/closeInTurn';
import { LinkSheet } from './LinkSheet';
import { MemberSummary } from './MemberSummary';
import { RightsSheet } from './RightsSheet';

interface MemberSheetProps {
  member: TeamMember;
  onClose: () => void;
}

export function MemberSheet({ member, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const attempt = useAttempt();
  const me = useMember();
  const [updateMember, update] = useUpdateMemberMutation();
  const [createResetLink, reset] = useCreateResetLinkMutation();
  const [step, setStep] = useState<'rights' | 'deactivate'>();
  const [link, setLink] = useState<IssuedLink>();
  const { id, name, email, active } = member;
  const params = { id };
  const action = { variant: 'outlined', disabled: !useOnline() } as const;
  const stepBack = (): void => setStep(undefined);
  const finishStep = closeInTurn(stepBack, onClose);

  async function reactivate(): Promise<void> {
    await updateMember({ params, body: { active: true } }).unwrap();
    toast(t('team.reactivated', { name }));
    onClose();
  }

  return (
    <Sheet visible title={name} onClose={onClose}>
      <MemberSummary member={member} />
      <View className="gap-2">
        {me.role === 'admin' && (
          <Button {...action} label={t('team.changeRights')} onPress={() => setStep('rights')} />
        )}
        {active && mayIssueResetLink(me, member) && (
          <Button
            {...action}
            label={t('team.issueResetLink')}
            busy={reset.isLoading}
            onPress={() => attempt(() => createResetLink({ params }).unwrap().then(setLink))}
          />
        )}
        <Button
          {...action}
          danger={active}
          label={t(active ? 'team.deactivate' : 'team.reactivate')}
          busy={!active && update.isLoading}
          onPress={() => (active ? setStep('deactivate') : attempt(reactivate))}
        />
      </View>
      {step === 'rights' && <RightsSheet member={member} onSaved={finishStep} onClose={stepBack} />}
      {step === 'deactivate' && (
        <ConfirmRequest
          title={t('team.deactivateTitle', { name })}
          message={t(id === me.id ? 'team.deactivateSelfHint' : 'team.deactivateHint')}
          confirmLabel={t('team.deactivate')}
          send={() => updateMember({ params, body: { active: false } }).unwrap()}
          onDone={finishStep}
          onClose={stepBack}
        />
      )}
      {link && (
        <LinkSheet
          title={t('team.resetLink')}
          link={link}
          email={email}
          subject={t('team.resetSubject')}
          opening={t('team.resetMail')}
          onClose={closeInTurn(() => setLink(undefined), onClose)}
        />
      )}
    </Sheet>
  );
}
