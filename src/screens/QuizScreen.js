import { useEffect, useRef, useState } from 'react';

import { isFullAnswer } from '../../rules/grading.js';
import { queueOf, verdictOf } from '../../rules/quiz.js';
import { Question } from '../components/quiz/Question.js';
import { QuizHeader } from '../components/quiz/QuizHeader.js';
import { QuizSheets } from '../components/quiz/QuizSheets.js';
import { Timer } from '../components/quiz/Timer.js';
import { useKeys } from '../components/quiz/useKeys.js';
import { useMainAction } from '../components/quiz/useMainAction.js';
import { useQuizScroll } from '../components/quiz/useQuizScroll.js';
import { Verdict, spokenVerdict } from '../components/quiz/Verdict.js';
import { Announcer } from '../components/shared/Announcer.js';
import { Button } from '../components/shared/Button.js';
import { Screen } from '../components/shared/Screen.js';
import { pressOnLift } from '../services/page.js';
import { notifyError } from '../store/notices.js';
import { abandonQuiz, useQuiz } from '../store/quiz.js';
import { useT } from '../utils/i18n.js';

const currentQuiz = () => useQuiz.getState().quiz;

function MainButton({ onPress }) {
  const t = useT();
  const verdict = useQuiz(({ quiz }) => verdictOf(quiz));
  const isFull = useQuiz(({ quiz, draft }) => isFullAnswer(queueOf(quiz)[quiz.position].question, draft));
  const tone = verdict?.isCorrect ? 'right' : 'primary';
  return (
    <Button disabled={!verdict && !isFull} tone={tone} onPress={onPress} {...pressOnLift(onPress)}>
      {t(verdict ? 'quiz.continue' : 'quiz.check')}
    </Button>
  );
}

function Item({ sheet, onSheet, onSubmit, onTimeUp, onVerdictLayout, onLeave, onPractise }) {
  const t = useT();
  const quiz = useQuiz((state) => state.quiz);
  const item = queueOf(quiz)[quiz.position];
  const { question } = item;
  const lesson = quiz.lessons[question.lessonId];
  const verdict = verdictOf(quiz);
  const seconds = quiz.choice?.seconds;
  const reviewNews = item.isReview ? t('quiz.reviewItem') : '';
  return (
    <>
      {seconds > 0 && (
        <Timer
          key={`timer${quiz.position}`}
          seconds={seconds}
          isPaused={Boolean(verdict || sheet)}
          onTimeUp={onTimeUp}
        />
      )}
      <Question quiz={quiz} item={item} lesson={lesson} verdict={verdict} onSubmit={onSubmit} />
      {verdict && <Verdict {...{ quiz, question, verdict, lesson }} onOpen={onSheet} onLayout={onVerdictLayout} />}
      <Announcer text={verdict ? spokenVerdict(quiz, question, verdict) : reviewNews} />
      <QuizSheets
        {...{ name: sheet, quiz, question, lesson, onLeave }}
        onClose={() => onSheet(null)}
        onPractise={() => onPractise(lesson.trackId)}
      />
    </>
  );
}

/** The frame around a quiz. Its parts follow the quiz themselves, so that an answer does not draw all of it again. */
function Play({ navigation }) {
  const [sheet, setSheet] = useState(null);
  const isLeaving = useRef(false);
  const { mode, purpose } = currentQuiz();
  const { scrollProps, onVerdictLayout } = useQuizScroll();

  function leave(go = navigation.goBack) {
    if (isLeaving.current) return;
    isLeaving.current = true;
    setSheet(null);
    abandonQuiz().catch(notifyError);
    go();
  }

  const end = () =>
    currentQuiz().ending === 'completed' ? leave(() => navigation.replace('Result')) : setSheet('outOfHearts');
  const { press, timeUp } = useMainAction(end);
  useKeys((key) => key === 'Enter' && !sheet && !isLeaving.current && Boolean(press() ?? true));

  // Android's back button, the browser's and the cross all come here. After the last answer they lead to the result.
  useEffect(() =>
    navigation.addListener('beforeRemove', (event) => {
      const ending = currentQuiz()?.ending;
      if (isLeaving.current || (mode === 'preview' && !ending)) return;
      event.preventDefault();
      if (sheet === 'outOfHearts') leave();
      else if (sheet) setSheet(null);
      else if (ending) end();
      else setSheet('quit');
    }),
  );

  const header = (
    <QuizHeader mode={mode} purpose={purpose} onQuit={navigation.goBack} onHeartsPress={() => setSheet('hearts')} />
  );

  return (
    <Screen header={header} footer={<MainButton onPress={press} />} scrollProps={scrollProps}>
      <Item
        sheet={sheet}
        onSheet={setSheet}
        onSubmit={press}
        onTimeUp={timeUp}
        onVerdictLayout={onVerdictLayout}
        onLeave={() => leave()}
        onPractise={(trackId) => leave(() => navigation.replace('Practice', { trackId }))}
      />
    </Screen>
  );
}

export function QuizScreen({ navigation }) {
  const quizId = useQuiz((state) => state.quiz?.id);

  // Another browser tab may have finished the quiz.
  useEffect(() => {
    if (!quizId) navigation.goBack();
  }, [quizId, navigation]);

  return quizId ? <Play key={quizId} navigation={navigation} /> : null;
}
