import { limits, MEGABYTE, type Product } from '@b2b/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ConfirmRequest } from '../../../components/ConfirmRequest';
import { IconButton } from '../../../components/IconButton';
import { ProductImage } from '../../../components/ProductImage';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useAttempt } from '../../../hooks/useAttempt';
import { useOnline } from '../../../hooks/useOnline';
import {
  useAddProductImageMutation,
  useDeleteProductImageMutation,
} from '../../../services/catalogueAdminApi';
import { imageUrl } from '../../../services/imageUrl';
import { pickFile } from '../../../utils/pickFile';

interface ImagesSheetProps {
  product: Product;
  onClose: () => void;
}

export function ImagesSheet({ product, onClose }: ImagesSheetProps): ReactElement {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const online = useOnline();
  const [addImage, adding] = useAddProductImageMutation();
  const [deleteImage] = useDeleteProductImageMutation();
  const [removing, setRemoving] = useState<string>();
  const { id, imageIds, imageUrls } = product;

  async function add(): Promise<void> {
    const file = await pickFile('image');
    if (file) await addImage({ params: { id }, file }).unwrap();
  }

  return (
    <Sheet
      visible
      title={t('catalogueAdmin.images')}
      onClose={onClose}
      footer={
        <Button
          icon="image-plus"
          label={t('catalogueAdmin.addImage')}
          busy={adding.isLoading}
          disabled={!online || imageIds.length >= limits.imagesPerProduct}
          onPress={() => attempt(add)}
        />
      }
    >
      <Text tone="muted">
        {t('catalogueAdmin.imageHint', {
          limit: limits.imagesPerProduct,
          megabytes: limits.imageBytes / MEGABYTE,
        })}
      </Text>
      <View className="flex-row flex-wrap gap-3">
        {imageIds.map((imageId, index) => (
          <View key={imageId} className="items-center">
            <ProductImage
              size={104}
              uri={imageUrl(imageUrls[index])}
              label={t('catalogueAdmin.image', { number: index + 1 })}
            />
            <IconButton
              icon="trash-can-outline"
              tone="bad"
              label={t('catalogueAdmin.removeImage', { number: index + 1 })}
              onPress={() => setRemoving(imageId)}
            />
          </View>
        ))}
      </View>
      {removing && (
        <ConfirmRequest
          title={t('catalogueAdmin.removeImageTitle')}
          confirmLabel={t('catalogueAdmin.remove')}
          send={() => deleteImage({ params: { id, imageId: removing } }).unwrap()}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Sheet>
  );
}
