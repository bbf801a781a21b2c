import { endpoints, invitableRoles, type Member } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useMember } from '../../../context/MemberContext';
import { useToast } from '../../../context/ToastContext';
import { FormSheet } from '../../../forms/FormSheet';
import { useForm } from '../../../forms/useForm';
import { useUpdateMemberMutation } from '../../../services/teamApi';
import { rightsInput, rightsOf, rightsProblems } from '../rights';
import { RightsFields } from './RightsFields';

interface RightsSheetProps {
  member: Member;
  onSaved: () => void;
  onClose: () => void;
}

export function RightsSheet({ member, onSaved, onClose }: RightsSheetProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const me = useMember();
  const [updateMember] = useUpdateMemberMutation();
  const form = useForm({
    schema: endpoints.updateMember.body,
    initialValues: rightsOf(member),
    toInput: rightsInput,
    extraProblems: rightsProblems,
    onSubmit: async body => {
      await updateMember({ params: { id: member.id }, body }).unwrap();
      toast(t('team.rightsSaved'));
      onSaved();
    },
  });
  return (
    <FormSheet form={form} title={t('team.changeRights')} onClose={onClose}>
      <Text variant="strong">{member.name}</Text>
      <RightsFields roles={invitableRoles.admin} />
      {member.id === me.id && form.values.role === 'buyer' && (
        <Notice tone="warning">{t('team.stepsDown')}</Notice>
      )}
    </FormSheet>
  );
}
