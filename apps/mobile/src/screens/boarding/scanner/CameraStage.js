import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ask } from '../../../context/overlays';
import { useCameraAccess } from '../../../hooks/useCameraAccess';
import { cameraAccess } from '../../../services/device/cameraAccess';
import CameraExplainer from './CameraExplainer';
import ScanStatus from './ScanStatus';
import Viewfinder from './Viewfinder';

/** The camera, or what keeps it from filming. It is off unless `isActive`. */
export default function CameraStage({ scanner, isActive }) {
  const { t } = useTranslation();
  const [access, askForCamera] = useCameraAccess();
  const [hasFailed, setFailed] = useState(false);

  async function explainBrowserSettings() {
    const isDone = await ask({
      title: t('boarding.camera.browser.title'),
      message: t('boarding.camera.browser.message'),
      confirmLabel: t('common.retry'),
      cancelLabel: t('common.close'),
    });
    if (isDone) askForCamera();
  }

  function findObstacle() {
    if (access.granted) {
      return hasFailed && { icon: 'videocam-off-outline', name: 'failed', action: () => setFailed(false) };
    }
    if (access.canAskAgain) return { icon: 'camera-outline', name: 'unasked', action: askForCamera };
    const action = cameraAccess.openSettings ?? explainBrowserSettings;
    return { icon: 'camera-outline', name: 'denied', action };
  }

  if (!access || !isActive) return null;
  const obstacle = findObstacle();
  const status = <ScanStatus {...scanner} isFilming={!obstacle} />;
  return obstacle ? (
    <CameraExplainer icon={obstacle.icon} words={`boarding.camera.${obstacle.name}`} action={obstacle.action}>
      {status}
    </CameraExplainer>
  ) : (
    <Viewfinder onCode={scanner.onCode} onFailure={() => setFailed(true)}>
      {status}
    </Viewfinder>
  );
}
