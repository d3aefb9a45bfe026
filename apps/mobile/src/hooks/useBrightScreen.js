import { useFocusEffect } from '@react-navigation/native';
import { holdScreenBright } from '../services/device/brightness';

/** Keeps the display awake and at full brightness while the calling screen is in front. */
export function useBrightScreen() {
  useFocusEffect(holdScreenBright);
}
