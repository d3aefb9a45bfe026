import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { toast, useOverlays } from '../../context/overlays';
import { useFormat } from '../../hooks/useFormat';
import { PushChannel } from '../../services/device/pushChannel';
import { presentNotification } from './kinds';

/** Shows a notification that arrives while the app is open, unless the screen in front already says it or asks something. */
export default function PushToasts() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useContext(NavigationContainerRefContext);

  useEffect(() => PushChannel.register(), []);
  useEffect(
    () =>
      PushChannel.onMessage((message) => {
        if (['Inbox', 'Checkout', 'Ticket', 'Scan', 'Proof'].includes(navigation.getCurrentRoute()?.name))
          return;
        const { question, openSheets } = useOverlays.getState();
        if (question || openSheets > 0) return;
        const { title, body } = presentNotification(message, t, format);
        toast(`${title}. ${body}`);
      }),
    [t, format, navigation],
  );
  return null;
}
