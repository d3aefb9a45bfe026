import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ask } from '../context/overlays';

export const askToDropTyping = (t) =>
  ask({
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    destructive: true,
  });

/** Asks before a screen with unsaved typing is left. Call the returned function once it is saved. */
export function useLeaveGuard(hasUnsavedInput) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (saved.current || (await askToDropTyping(t))) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
  };
}
