import { useHearts } from '../../store/clock.js';
import { beginLesson } from '../../store/launch.js';
import { useT } from '../../utils/i18n.js';
import { Button } from '../shared/Button.js';
import { Sheet } from '../shared/Sheet.js';
import { Text } from '../shared/Text.js';
import { useAction } from '../shared/useAction.js';
import { HeartsPanel, RefillButton } from './HeartsPanel.js';
import { MissedList } from './MissedList.js';

export function OutOfHeartsSheet({ quiz, lessonId, onPractise, onLeave }) {
  const t = useT();
  const hasHearts = useHearts() > 0;
  const restart = useAction(() => beginLesson(lessonId));
  const footer = (
    <>
      {hasHearts ? (
        <Button onPress={restart.run}>{t('result.tryAgain')}</Button>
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
