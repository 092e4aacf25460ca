import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { holdBrowserBack, onBrowserBack } from '../services/page.js';
import { reloadForReleaseWhen } from '../services/releases.js';
import { useQuiz } from '../store/quiz.js';
import { useT } from '../utils/i18n.js';
import { useColors } from '../utils/theme.js';
import { ROUTES } from './routes.js';

const Stack = createStackNavigator();

/** A quiz that was under way when the app was closed opens again, above Home. */
const firstRoutes = () => ({ routes: [{ name: 'Home' }, ...(useQuiz.getState().quiz ? [{ name: 'Quiz' }] : [])] });

export function Navigator() {
  const t = useT();
  const colors = useColors();
  const navigation = useNavigationContainerRef();
  const isStill = useReducedMotion();
  const [initialState] = useState(firstRoutes);
  const base = colors.isDark ? DarkTheme : DefaultTheme;
  const holdBack = () => navigation.canGoBack() && holdBrowserBack();

  useEffect(
    () =>
      onBrowserBack(() => {
        const canGoBack = navigation.canGoBack();
        if (canGoBack) navigation.goBack();
        return canGoBack;
      }),
    [navigation],
  );

  useEffect(() => reloadForReleaseWhen(() => navigation.getCurrentRoute()?.name === 'Home'), [navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      initialState={initialState}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      documentTitle={{ formatter: () => t('app.name') }}
      onReady={holdBack}
      onStateChange={holdBack}
    >
      {/* Without flex: 1 a card grows with its content in a browser, and nothing scrolls. */}
      <Stack.Navigator
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, ...(isStill && { animation: 'none' }) }}
      >
        {Object.entries(ROUTES).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={name === 'Quiz' ? { gestureEnabled: false } : undefined}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
