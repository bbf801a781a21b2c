import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ImportSheet } from '../../../components/import/ImportSheet';
import { useImportProductsMutation } from '../../../services/catalogueAdminApi';

export function CatalogueAdminActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [importProducts] = useImportProductsMutation();
  const [importing, setImporting] = useState(false);
  return (
    <View className="flex-row gap-2">
      <Button
        compact
        label={t('catalogueAdmin.addProduct')}
        onPress={() => navigation.navigate('NewProduct')}
        className="shrink grow"
      />
      <Button
        compact
        variant="outlined"
        label={t('catalogueAdmin.import')}
        onPress={() => setImporting(true)}
        className="grow"
      />
      <IconButton
        variant="tinted"
        icon="file-tree"
        label={t('catalogueAdmin.editCategories')}
        onPress={() => navigation.navigate('Categories')}
      />
      {importing && (
        <ImportSheet
          subject="products"
          send={request => importProducts(request).unwrap()}
          onClose={() => setImporting(false)}
        />
      )}
    </View>
  );
}
