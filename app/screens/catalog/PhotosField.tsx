import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import { useEffect, type ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { ActivityIndicator, Platform, View } from 'react-native';
import { SmallButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Hint } from '../../components/Copy';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { ProductThumb } from '../../components/ProductThumb';
import { Stack } from '../../components/Stack';
import { TapPause } from '../../components/TapShield';
import type { PhotoSource } from '../../services/device/pickPhotos';
import { RADIUS, SPACE, themedStyles, usePalette } from '../../utils/theme';
import type { ProductDraft } from './productDraft';
import { usePhotoUploads } from './usePhotoUploads';

const TILE = 100;

export function PhotosField({ form, onBusy }: { form: UseFormReturn<ProductDraft>; onBusy: (busy: boolean) => void }): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  // Photos added here and on another device can be too many together.
  const validate = (photos: string[]): string | undefined =>
    photos.length > LIMITS.photos ? t('catalog.photos.removeSome', { most: LIMITS.photos }) : undefined;
  const { field, fieldState } = useController({ control: form.control, name: 'photos', rules: { validate } });
  // An upload ends long after it began, and the list may have changed meanwhile.
  const { add, waiting, progress, problem } = usePhotoUploads(url => field.onChange([...form.getValues('photos'), url]));
  useEffect(() => onBusy(waiting > 0), [onBusy, waiting]);

  const room = LIMITS.photos - field.value.length;
  const error = fieldState.error?.message ?? problem;
  const adds = (source: PhotoSource): { disabled: boolean; onPress: () => void } => ({
    disabled: waiting > 0,
    onPress: () => void add(source, room),
  });
  return (
    <Card title={t('catalog.photos.label')}>
      <Hint>{t('catalog.photos.hint', { most: LIMITS.photos })}</Hint>
      {field.value.length + waiting > 0 && (
        // Removing a photo moves the next one's button under the finger.
        <TapPause after={field.value.length}>
          <Stack row wrap>
            {field.value.map((photo, index) => (
              <View key={photo}>
                <ProductThumb name="" photo={photo} style={styles.tile} />
                <View style={styles.corner}>
                  <View style={styles.badge} />
                  <IconButton
                    icon="close"
                    color="onInverse"
                    label={t('catalog.photos.remove', { number: index + 1 })}
                    onPress={() => field.onChange(field.value.filter(other => other !== photo))}
                  />
                </View>
              </View>
            ))}
            {Array.from({ length: waiting }, (_, index) => (
              <ActivityIndicator
                key={index}
                aria-label={t('catalog.photos.uploading')}
                color={colors.primary}
                style={[styles.tile, styles.waiting]}
              />
            ))}
          </Stack>
        </TapPause>
      )}
      {!!error && <Notice tone="danger" message={error} />}
      {room > 0 && (
        <Stack row wrap>
          <SmallButton icon="add-photo-alternate" label={t('catalog.photos.add')} progress={progress} {...adds('library')} />
          {Platform.OS !== 'web' && <SmallButton icon="photo-camera" label={t('catalog.photos.take')} {...adds('camera')} />}
        </Stack>
      )}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  tile: { width: TILE, height: TILE },
  waiting: { borderRadius: RADIUS.md, backgroundColor: colors.tones.neutral.tint },
  corner: { position: 'absolute', top: -SPACE.xs, end: -SPACE.xs },
  badge: { position: 'absolute', inset: SPACE.sm, borderRadius: RADIUS.full, backgroundColor: colors.inverse },
}));
