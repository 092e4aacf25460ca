import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

export function feelVerdict(isCorrect) {
  // A phone with no motor refuses, and the verdict is on screen anyway.
  notificationAsync(isCorrect ? NotificationFeedbackType.Success : NotificationFeedbackType.Error).catch(() => {});
}
