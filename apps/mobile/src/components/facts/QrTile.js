import { View } from 'react-native';
import QRCode from 'react-qr-code';
import { useBrightScreen } from '../../hooks/useBrightScreen';
import { colors } from '../../styles/colors';
import { radii } from '../../styles/metrics';

/** Black on white, with the screen kept awake and bright while it shows. `Code` draws the modules. */
export default function QrTile({ value, label, size = 184, Code = QRCode }) {
  useBrightScreen();
  // A reader wants four modules of white around the code, and our codes are at least 25 modules wide.
  const quietZone = Math.ceil((size * 4) / 25);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{
        alignSelf: 'center',
        padding: quietZone,
        borderRadius: radii.field,
        backgroundColor: colors.paper,
      }}
    >
      <Code aria-hidden value={value} size={size} level="M" fgColor={colors.print} bgColor={colors.paper} />
    </View>
  );
}
