import { CameraView } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import IconButton from '../../../components/buttons/IconButton';
import { colors } from '../../../styles/colors';
import { gutters, radii } from '../../../styles/metrics';

const QR_ONLY = { barcodeTypes: ['qr'] };
const CORNERS = [
  'M2 24V12A10 10 0 0 1 12 2H24',
  'M76 2H88A10 10 0 0 1 98 12V24',
  'M98 76V88A10 10 0 0 1 88 98H76',
  'M24 98H12A10 10 0 0 1 2 88V76',
].join('');

/** The camera with its aiming frame and torch. `children` stand under the frame. */
export default function Viewfinder({ onCode, onFailure, children }) {
  const { t } = useTranslation();
  const [isTorchOn, setTorchOn] = useState(false);
  return (
    <>
      <CameraView
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={QR_ONLY}
        onBarcodeScanned={onCode}
        onMountError={onFailure}
        style={styles.camera}
      />
      <View style={styles.aim}>
        <Svg aria-hidden viewBox="0 0 100 100" width="100%" height="100%" style={styles.frame}>
          <Path d={CORNERS} fill="none" stroke={colors.accentBright} strokeWidth={2} strokeLinecap="round" />
        </Svg>
      </View>
      <View style={styles.status}>{children}</View>
      <IconButton
        role="switch"
        aria-checked={isTorchOn}
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        tone={isTorchOn ? 'onAccent' : 'plain'}
        label={t('boarding.scan.torch')}
        onPress={() => setTorchOn(!isTorchOn)}
        style={[styles.torch, isTorchOn && styles.torchOn]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  camera: { position: 'absolute', inset: 0, backgroundColor: colors.print },
  aim: {
    position: 'absolute',
    top: '15%',
    bottom: '30%',
    left: 64,
    right: 64,
    alignItems: 'center',
    justifyContent: 'center',
  },
  frame: { maxWidth: 280 },
  status: { position: 'absolute', left: gutters.list, right: gutters.list, bottom: radii.sheet + 12 },
  torch: {
    position: 'absolute',
    top: 12,
    right: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.panel,
  },
  torchOn: { backgroundColor: colors.accentBright },
});
