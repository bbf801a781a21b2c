import type { Role } from '@b2b/domain';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../../context/MemberContext';
import { FormChoice } from '../../../forms/fields';
import { FormDecimal } from '../../../forms/numberFields';
import type { RightsValues } from '../rights';

export function RightsFields({ roles }: { roles: readonly Role[] }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useMember().supplier;
  const { role, limitKind } = useFormikContext<RightsValues>().values;
  return (
    <>
      <FormChoice
        name="role"
        label={t('team.role')}
        hint={t(`team.roleHints.${role}`)}
        options={roles.map(value => ({ value, label: t(`common.roles.${value}`) }))}
      />
      {role === 'buyer' && (
        <FormChoice
          name="limitKind"
          label={t('team.orderLimit')}
          options={[
            { value: 'amount', label: t('team.limited') },
            { value: 'none', label: t('team.noLimit') },
          ]}
        />
      )}
      {role === 'buyer' && limitKind === 'amount' && (
        <FormDecimal
          name="orderLimit"
          label={t('team.limitAmount')}
          hint={t('team.limitHint')}
          suffix={currency}
        />
      )}
    </>
  );
}
