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
import { notifyError } from '../store/notices.js';
import { abandonQuiz, useQuiz } from '../store/quiz.js';
import { useT } from '../utils/i18n.js';

function MainButton({ question, verdict, onPress }) {
  const t = useT();
  const isFull = useQuiz(({ draft }) => isFullAnswer(question, draft));
  const tone = verdict?.isCorrect ? 'right' : 'primary';
  return (
    <Button disabled={!verdict && !isFull} tone={tone} onPress={onPress}>
      {t(verdict ? 'quiz.continue' : 'quiz.check')}
    </Button>
  );
}

function Play({ quiz, navigation }) {
  const t = useT();
  const [sheet, setSheet] = useState(null);
  const isLeaving = useRef(false);
  const item = queueOf(quiz)[quiz.position];
  const { question } = item;
  const lesson = quiz.lessons[question.lessonId];
  const verdict = verdictOf(quiz);
  const { scrollProps, onVerdictLayout } = useQuizScroll(quiz.position, question.type === 'typed' && !verdict);

  function leave(go = navigation.goBack) {
    if (isLeaving.current) return;
    isLeaving.current = true;
    setSheet(null);
    abandonQuiz().catch(notifyError);
    go();
  }

  const end = () => (quiz.ending === 'completed' ? leave(() => navigation.replace('Result')) : setSheet('outOfHearts'));
  const { press, timeUp } = useMainAction(end);
  useKeys((key) => key === 'Enter' && !sheet && !isLeaving.current && Boolean(press() ?? true));

  // Android's back button, the browser's and the cross all come here. After the last answer they lead to the result.
  useEffect(() =>
    navigation.addListener('beforeRemove', (event) => {
      if (isLeaving.current || (quiz.mode === 'preview' && !quiz.ending)) return;
      event.preventDefault();
      if (sheet === 'outOfHearts') leave();
      else if (sheet) setSheet(null);
      else if (quiz.ending) end();
      else setSheet('quit');
    }),
  );

  const header = <QuizHeader quiz={quiz} onQuit={navigation.goBack} onHeartsPress={() => setSheet('hearts')} />;
  const footer = <MainButton question={question} verdict={verdict} onPress={press} />;
  const seconds = quiz.choice?.seconds;
  const reviewNews = item.isReview ? t('quiz.reviewItem') : '';

  return (
    <Screen header={header} footer={footer} scrollProps={scrollProps}>
      {seconds > 0 && (
        <Timer key={`timer${quiz.position}`} seconds={seconds} isPaused={Boolean(verdict || sheet)} onTimeUp={timeUp} />
      )}
      <Question key={quiz.position} quiz={quiz} item={item} lesson={lesson} verdict={verdict} onSubmit={press} />
      {verdict && <Verdict {...{ quiz, question, verdict, lesson }} onOpen={setSheet} onLayout={onVerdictLayout} />}
      <Announcer text={verdict ? spokenVerdict(quiz, question, verdict) : reviewNews} />
      <QuizSheets
        {...{ name: sheet, quiz, question, lesson }}
        onClose={() => setSheet(null)}
        onLeave={() => leave()}
        onPractise={() => leave(() => navigation.replace('Practice', { trackId: lesson.trackId }))}
      />
    </Screen>
  );
}

export function QuizScreen({ navigation }) {
  const quiz = useQuiz((state) => state.quiz);

  // Another browser tab may have finished the quiz.
  useEffect(() => {
    if (!quiz) navigation.goBack();
  }, [quiz, navigation]);

  return quiz && <Play key={quiz.id} quiz={quiz} navigation={navigation} />;
}
