import { correction, generate, mode } from 'lean-qr';
import Svg, { Path } from 'react-native-svg';

// Scoring all eight masks is most of the work, and gains nothing on a code whose seal and ids are random.
const MASK = 2;

/** One rectangle for each run of dark modules in a row. */
function outline(code) {
  let path = '';
  for (let y = 0; y < code.size; y += 1) {
    for (let x = 0; x < code.size; x += 1) {
      let run = 0;
      while (code.get(x + run, y)) run += 1;
      if (run > 0) path += `M${x} ${y}h${run}v1h-${run}z`;
      x += run;
    }
  }
  return path;
}

/** Takes the place of react-qr-code where a driver is waiting. `value` is ASCII, as all our codes are. */
export default function QuickQr({ value, size, level, fgColor }) {
  const code = generate(mode.ascii(value), { minCorrectionLevel: correction[level], mask: MASK });
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${code.size} ${code.size}`}>
      <Path d={outline(code)} fill={fgColor} />
    </Svg>
  );
}
