import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { FormScroll } from '../../components/FormScroll';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { useGetCompanyQuery } from '../../services/companyApi';
import { InviteList } from '../team/components/InviteList';
import { MemberList } from '../team/components/MemberList';
import { CustomerAddresses } from './components/CustomerAddresses';
import { CustomerSheet } from './components/CustomerSheet';

export function CustomerScreen({ route: { params } }: ScreenProps<'Customer'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetCompanyQuery({ params });
  const [editing, setEditing] = useState(false);
  return (
    <Screen title={t('customers.customer')}>
      <QueryView query={query}>
        {company => (
          <FormScroll>
            <View className="flex-row gap-3">
              <View className="flex-1">
                <Text variant="display">{company.name}</Text>
                {company.vatId ? (
                  <Text tone="muted">{`${t('customers.vatId')} ${company.vatId}`}</Text>
                ) : null}
              </View>
              <IconButton
                icon="pencil"
                variant="tinted"
                label={t('customers.edit')}
                onPress={() => setEditing(true)}
              />
            </View>
            <Card className="p-0">
              <ListRow
                icon="tag-multiple"
                title={t('customers.priceList')}
                subtitle={t('customers.priceListHint')}
                onPress={() => navigation.navigate('PriceList', params)}
              />
            </Card>
            <MemberList company={company} />
            <InviteList companyId={company.id} />
            <CustomerAddresses companyId={company.id} />
            {editing && <CustomerSheet company={company} onClose={() => setEditing(false)} />}
          </FormScroll>
        )}
      </QueryView>
    </Screen>
  );
}
