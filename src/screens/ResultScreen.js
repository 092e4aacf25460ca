import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { LessonResult } from '../components/result/LessonResult.js';
import { PracticeResult } from '../components/result/PracticeResult.js';
import { ResultFrame } from '../components/result/ResultFrame.js';
import { useQuiz } from '../store/quiz.js';
import { useT } from '../utils/i18n.js';

export function ResultScreen({ navigation }) {
  const t = useT();
  // The store moves on as soon as another quiz begins, while this screen is still leaving.
  const [{ quiz, outcome }] = useState(useQuiz.getState);
  const frame = { quiz, isFocused: useIsFocused(), onBack: navigation.goBack };
  if (quiz.mode === 'lesson') return <LessonResult {...frame} outcome={outcome} navigation={navigation} />;
  if (quiz.mode === 'practice') return <PracticeResult {...frame} navigation={navigation} />;
  const actions = [{ label: t('result.done'), onPress: navigation.goBack }];
  return <ResultFrame {...frame} title={t('quiz.preview')} headline={t('result.previewed')} actions={actions} />;
}
