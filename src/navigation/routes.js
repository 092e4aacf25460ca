import { onDemand } from '../components/shared/onDemand.js';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen.js';
import { FollowedTracksScreen } from '../screens/FollowedTracksScreen.js';
import { HomeScreen } from '../screens/HomeScreen.js';
import { LessonIntroScreen } from '../screens/LessonIntroScreen.js';
import { PrivacyPage } from '../screens/pages.js';
import { PracticeScreen } from '../screens/PracticeScreen.js';
import { ProgressScreen } from '../screens/ProgressScreen.js';
import { QuizScreen } from '../screens/QuizScreen.js';
import { ResultScreen } from '../screens/ResultScreen.js';
import { SettingsScreen } from '../screens/SettingsScreen.js';
import { SignInAgainScreen } from '../screens/SignInAgainScreen.js';
import { TrackScreen } from '../screens/TrackScreen.js';

export const ROUTES = {
  Home: HomeScreen,
  Track: TrackScreen,
  LessonIntro: LessonIntroScreen,
  Quiz: QuizScreen,
  Result: ResultScreen,
  Practice: PracticeScreen,
  Progress: ProgressScreen,
  Settings: SettingsScreen,
  FollowedTracks: FollowedTracksScreen,
  Privacy: PrivacyPage,
  DeleteAccount: DeleteAccountScreen,
  SignInAgain: SignInAgainScreen,
  Editor: onDemand(() => import('../screens/editor/EditorScreen.js'), 'EditorScreen'),
};
