import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

// The screen says the same, so a phone that cannot buzz loses nothing.
const buzz = (type) => () => notificationAsync(type).catch(() => {});

export const buzzYes = buzz(NotificationFeedbackType.Success);
export const buzzNo = buzz(NotificationFeedbackType.Error);
