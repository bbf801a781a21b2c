import { type Company, endpoints, invitableRoles, type IssuedLink } from '@b2b/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../../context/MemberContext';
import { FormEmail } from '../../../forms/fields';
import { FormSheet } from '../../../forms/FormSheet';
import { useForm } from '../../../forms/useForm';
import { useCreateInviteMutation } from '../../../services/teamApi';
import { closeInTurn } from '../../../utils/closeInTurn';
import { rightsInput, rightsProblems, unstatedRights } from '../rights';
import { LinkSheet } from './LinkSheet';
import { RightsFields } from './RightsFields';

interface InviteSheetProps {
  company: Pick<Company, 'id' | 'name'>;
  onClose: () => void;
}

export function InviteSheet({ company, onClose }: InviteSheetProps): ReactElement {
  const { t } = useTranslation();
  const me = useMember();
  const [createInvite] = useCreateInviteMutation();
  const [issued, setIssued] = useState<{ link: IssuedLink; email: string }>();
  const isSupplier = company.id === me.supplier.id;
  const roles = invitableRoles[me.role].filter(role => (role === 'staff') === isSupplier);
  const form = useForm({
    schema: endpoints.createInvite.body,
    initialValues: { email: '', ...unstatedRights(roles[0]) },
    toInput: values => ({ email: values.email, companyId: company.id, ...rightsInput(values) }),
    extraProblems: rightsProblems,
    onSubmit: async body =>
      setIssued({ link: await createInvite({ body }).unwrap(), email: body.email }),
  });
  const names = { company: company.name, sender: me.name };
  return (
    <FormSheet
      form={form}
      title={t('team.inviteTitle')}
      submit={{ label: t('team.createInvite') }}
      onClose={onClose}
    >
      <FormEmail name="email" label={t('auth.email')} autoComplete="off" />
      <RightsFields roles={roles} />
      {issued && (
        <LinkSheet
          {...issued}
          title={t('team.inviteLink')}
          subject={t('team.inviteSubject', names)}
          opening={t('team.inviteMail', names)}
          onClose={closeInTurn(() => setIssued(undefined), onClose)}
        />
      )}
    </FormSheet>
  );
}
