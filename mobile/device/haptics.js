import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

export const buzzSuccess = () => notificationAsync(NotificationFeedbackType.Success);
export const buzzWarning = () => notificationAsync(NotificationFeedbackType.Warning);
