export function feelVerdict(isCorrect) {
  if (!isCorrect) navigator.vibrate?.(40);
}
