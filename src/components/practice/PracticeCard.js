import { Fragment } from 'react';
import { Divider } from 'react-native-paper';

import { REVIEW_SITTING } from '../../../rules/plans.js';
import { planMistakes, planReview, useBacklog } from '../../store/launch.js';
import { useT } from '../../utils/i18n.js';
import { useBeginQuiz } from '../quiz/useBeginQuiz.js';
import { Card } from '../shared/Card.js';
import { Row } from '../shared/Row.js';

/** The ways to practise without Hearts. `onBegun` opens the Quiz screen, and `onCustom`, if given, the Practice screen. */
export function PracticeCard({ onBegun, onCustom }) {
  const t = useT();
  const { due, missed } = useBacklog();
  const begin = useBeginQuiz((makePlan, questions) => makePlan(questions), { onBegun });
  const rows = [
    due.length && {
      icon: 'repeat',
      title: t('practice.due', { count: due.length }),
      detail: t('practice.dueHint', { count: REVIEW_SITTING }),
      onPress: () => begin.run(planReview, due),
    },
    missed.length && {
      icon: 'undo',
      title: t('practice.mistakes'),
      detail: t('practice.mistakesHint', { count: missed.length }),
      onPress: () => begin.run(planMistakes, missed),
    },
    onCustom && { icon: 'target', title: t('practice.title'), detail: t('practice.customHint'), onPress: onCustom },
  ].filter(Boolean);
  if (!rows.length) return null;
  return (
    <Card isFlush>
      {rows.map((row, index) => (
        <Fragment key={row.icon}>
          {index > 0 && <Divider />}
          <Row {...row} />
        </Fragment>
      ))}
    </Card>
  );
}
