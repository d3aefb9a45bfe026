import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../context/overlays';
import { pickPhotos } from '../../services/files/photoPicker';

/** `pick(limit)` gives the chosen photos' temporary addresses, and says so if any were left out. */
export function usePhotoPicker() {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);

  async function pick(limit) {
    setBusy(true);
    const { uris, unreadable, surplus } = await pickPhotos(limit).catch(() => ({ uris: [], unreadable: 1 }));
    setBusy(false);
    if (unreadable > 0) toast(t('community.photos.unreadable'));
    else if (surplus > 0) toast(t('fields.too_many_photos'));
    return uris;
  }

  return { busy, pick };
}
