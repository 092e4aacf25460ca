import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { stepsOf } from '../../../rules/quiz.js';
import { useQuiz } from '../../store/quiz.js';
import { useT } from '../../utils/i18n.js';
import { useColors } from '../../utils/theme.js';
import { IconButton } from '../shared/Button.js';
import { ProgressBar } from '../shared/ProgressBar.js';
import { Text } from '../shared/Text.js';
import { HeartsCounter } from './HeartsCounter.js';

const Bar = memo(function Bar({ steps }) {
  const t = useT();
  const colors = useColors();
  return (
    <ProgressBar
      label={t('quiz.progress', steps)}
      value={steps.done}
      max={steps.total}
      color={colors.onHeader}
      trackColor="#00000040"
      style={styles.bar}
    />
  );
});

// Deferred, so that a verdict is painted before the bar starts to move.
const Steps = () => <Bar steps={useDeferredValue(useQuiz(useShallow(({ quiz }) => stepsOf(quiz))))} />;

export function QuizHeader({ mode, purpose, onQuit, onHeartsPress }) {
  const t = useT();
  const names = { preview: 'quiz.preview', review: 'practice.review' };
  return (
    <View style={styles.header}>
      <IconButton icon="close" tone="onHeader" label={t('quiz.quit')} onPress={onQuit} />
      <Steps />
      {mode === 'lesson' ? (
        <HeartsCounter onPress={onHeartsPress} />
      ) : (
        <Text size="small" bold tone="onHeader">
          {t(names[purpose ?? mode] ?? 'practice.title')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingRight: 12 },
  bar: { flex: 1, marginRight: 12 },
});
