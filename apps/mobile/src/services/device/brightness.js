import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

const TAG = 'bright-screen';

let holders = 0;
let isBright = false;
let appWatch;
let levelBefore;
// Changes run in turn, or a quick second hold would read our own full brightness as the user's level.
let changes = Promise.resolve();
const inTurn = (change) => {
  // A phone that refuses still shows the code, only dimmer.
  changes = changes.then(change).catch(() => {});
};

async function brighten() {
  await activateKeepAwakeAsync(TAG);
  levelBefore = await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
}

async function restore() {
  await deactivateKeepAwake(TAG);
  if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
  else await Brightness.setBrightnessAsync(levelBefore);
}

function setBright(isWanted) {
  if (isWanted !== isBright) inTurn(isWanted ? brighten : restore);
  isBright = isWanted;
}

/** Holds the display awake and bright until the returned function is called. A browser only stays awake. */
export function holdScreenBright() {
  if (holders++ === 0) {
    setBright(true);
    // On iOS the level is the whole phone's: it would follow the rider into other apps, and end at a lock.
    appWatch = AppState.addEventListener('change', (state) => setBright(state === 'active'));
  }
  return () => {
    if (--holders > 0) return;
    appWatch?.remove();
    setBright(false);
  };
}
