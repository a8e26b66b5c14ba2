import * as Haptics from 'expo-haptics';

// Some devices have no motor, which is no reason to lose a shot.
const ignore = () => undefined;

export const feelShot = () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore);

export const feelLotClosed = () =>
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore);
