import { useWindowDimensions } from 'react-native';

/** Lines of a screen narrower than this, in points of unscaled text, hold words alone. */
const NARROWEST_ROOMY_WIDTH = 270;

/** Whether the phone's text size leaves no room beside the words: ornaments then go, and columns stack. */
export function useLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROWEST_ROOMY_WIDTH;
}
