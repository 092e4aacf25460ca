import { useHearts } from '../../store/clock.js';
import { planLesson } from '../../store/launch.js';
import { errorText, useT } from '../../utils/i18n.js';
import { Button } from '../shared/Button.js';
import { ErrorText } from '../shared/Field.js';
import { Sheet } from '../shared/Sheet.js';
import { Text } from '../shared/Text.js';
import { HeartsPanel, RefillButton } from './HeartsPanel.js';
import { MissedList } from './MissedList.js';
import { useBeginQuiz } from './useBeginQuiz.js';

export function OutOfHeartsSheet({ quiz, lessonId, onPractise, onLeave }) {
  const t = useT();
  const hasHearts = useHearts() > 0;
  const restart = useBeginQuiz(() => planLesson(lessonId), { showsError: true });
  const footer = (
    <>
      <ErrorText>{restart.error && errorText(restart.error)}</ErrorText>
      {hasHearts ? (
        <Button isBusy={restart.isBusy} onPress={restart.run}>
          {t('result.tryAgain')}
        </Button>
      ) : (
        <RefillButton onRefilled={restart.run} />
      )}
      <Button mode="outlined" icon="target" onPress={onPractise}>
        {t('outOfHearts.practise')}
      </Button>
      <Button mode="text" onPress={onLeave}>
        {t('outOfHearts.leave')}
      </Button>
    </>
  );
  return (
    <Sheet title={t('outOfHearts.title')} onClose={onLeave} footer={footer}>
      <HeartsPanel />
      <Text centered>{t(hasHearts ? 'outOfHearts.back' : 'outOfHearts.body')}</Text>
      <MissedList quiz={quiz} />
    </Sheet>
  );
}
