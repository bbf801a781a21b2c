import type { Product } from '@b2b/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ConfirmRequest } from '../../../components/ConfirmRequest';
import { useToast } from '../../../context/ToastContext';
import { useAttempt } from '../../../hooks/useAttempt';
import { useOnline } from '../../../hooks/useOnline';
import { useUpdateProductMutation } from '../../../services/catalogueAdminApi';
import { ImagesSheet } from './ImagesSheet';
import { StockSheet } from './StockSheet';

export function ProductAdminActions({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const attempt = useAttempt();
  const navigation = useNavigation();
  const [updateProduct, update] = useUpdateProductMutation();
  const [sheet, setSheet] = useState<'stock' | 'images' | 'archive'>();
  const { id, sku, archived } = product;
  const shared = { compact: true, disabled: !useOnline(), className: 'max-w-full grow' };
  const close = (): void => setSheet(undefined);

  async function restore(): Promise<void> {
    await updateProduct({ params: { id }, body: { archived: false } }).unwrap();
    toast(t('catalogueAdmin.restored', { sku }));
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...shared}
        icon="pencil"
        label={t('catalogueAdmin.editProduct')}
        onPress={() => navigation.navigate('EditProduct', { id })}
      />
      <Button
        {...shared}
        variant="outlined"
        icon="warehouse"
        label={t('catalogueAdmin.setStock')}
        onPress={() => setSheet('stock')}
      />
      <Button
        {...shared}
        variant="outlined"
        icon="image-multiple-outline"
        label={t('catalogueAdmin.images')}
        onPress={() => setSheet('images')}
      />
      <Button
        {...shared}
        variant="outlined"
        icon={archived ? 'archive-arrow-up-outline' : 'archive-outline'}
        label={t(archived ? 'catalogueAdmin.restore' : 'catalogueAdmin.archive')}
        busy={archived && update.isLoading}
        onPress={() => (archived ? attempt(restore) : setSheet('archive'))}
      />
      {sheet === 'stock' && <StockSheet product={product} onClose={close} />}
      {sheet === 'images' && <ImagesSheet product={product} onClose={close} />}
      {sheet === 'archive' && (
        <ConfirmRequest
          title={t('catalogueAdmin.archiveTitle', { sku })}
          message={t('catalogueAdmin.archiveHint')}
          confirmLabel={t('catalogueAdmin.archive')}
          send={() => updateProduct({ params: { id }, body: { archived: true } }).unwrap()}
          onClose={close}
        />
      )}
    </View>
  );
}
