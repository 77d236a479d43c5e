import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

// A phone with no vibration motor rejects these, which is no fault.
const ignore = () => {};

export const haptics = {
  tick: () => void selectionAsync().catch(ignore),
  success: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
  refusal: () => void notificationAsync(NotificationFeedbackType.Error).catch(ignore),
};
