import { LIMITS } from '@storefront/core/rules/limits';
import type { ImagePickerAsset } from 'expo-image-picker';
import { t } from 'i18next';
import { useState } from 'react';
import { useWrite, type WriteProgress } from '../../hooks/data/useWrite';
import { log } from '../../utils/log';
import { photoBytes } from '../../services/device/photoBytes';
import { pickPhotos, type PhotoSource } from '../../services/device/pickPhotos';
import { failureReason } from '../../utils/failureReason';

const UPLOAD_TIMEOUT_MS = 180_000;

interface PhotoUploads {
  add: (source: PhotoSource, room: number) => Promise<void>;
  /** How many chosen photos are not on the server yet. */
  waiting: number;
  progress: WriteProgress;
  problem: string | undefined;
}

/** Sends chosen photos one after another. One that fails leaves the others alone. */
export function usePhotoUploads(onUploaded: (url: string) => void): PhotoUploads {
  const [waiting, setWaiting] = useState(0);
  const [problem, setProblem] = useState<string>();
  const upload = useWrite('POST /uploads', { onRefused: () => true });

  const complain = (error: unknown): void => {
    log.warn('A photo could not be read', error);
    setProblem(t('catalog.photos.unreadable'));
  };

  async function send(asset: ImagePickerAsset): Promise<void> {
    const data = await photoBytes(asset);
    if (data.byteLength > LIMITS.photoBytes) return setProblem(t('catalog.photos.tooLarge', { megabytes: LIMITS.photoBytes / 2 ** 20 }));
    const outcome = await upload.run({ bytes: { data, type: 'application/octet-stream' }, timeoutMs: UPLOAD_TIMEOUT_MS });
    if (outcome.ok) onUploaded(outcome.reply.url);
    else setProblem(failureReason(outcome.error));
  }

  async function add(source: PhotoSource, room: number): Promise<void> {
    setProblem(undefined);
    const picked = (await pickPhotos(source, room).catch(complain)) ?? [];
    if (picked === 'denied') return setProblem(t('catalog.photos.cameraDenied'));
    if (picked.length > room) setProblem(t('catalog.photos.tooMany', { most: LIMITS.photos }));
    const chosen = picked.slice(0, room);
    setWaiting(chosen.length);
    for (const asset of chosen) {
      await send(asset).catch(complain);
      setWaiting(count => count - 1);
    }
  }

  return { add, waiting, progress: upload, problem };
}
