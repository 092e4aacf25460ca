import { useNavigation } from '@react-navigation/native';

import { beginQuiz } from '../../store/quiz.js';
import { useAction } from '../shared/useAction.js';

/**
 * A `useAction` that begins the quiz which `makePlan` gives, and then calls `onBegun`. A lesson may have to be downloaded
 * first, and if the learner has left the screen by then, nothing begins.
 */
export function useBeginQuiz(makePlan, { onBegun, ...options }) {
  const navigation = useNavigation();
  return useAction(async (...values) => {
    const plan = await makePlan(...values);
    if (!navigation.isFocused()) return;
    await beginQuiz(plan);
    onBegun?.();
  }, options);
}
