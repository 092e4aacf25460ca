import { act, screen, waitFor } from '@testing-library/react-native';
import NetInfo from '@react-native-community/netinfo';

import { SINGLE, courseOf } from '../../__tests__/courses.js';
import { check, choose, goOn, openApp, startLesson, tap } from '../../__tests__/phone.js';

async function finishLesson() {
  await startLesson();
  await choose(/der Hund/);
  await check('Correct');
  await goOn();
  await screen.findByText('Perfect!');
  await tap('Back');
}

test('a lesson finished offline waits, and uploads when the network returns', async () => {
  const { server, user } = await openApp(courseOf([[SINGLE]]));
  await screen.findByRole('button', { name: /^Practice/ });
  server.switches.offline = true;
  await finishLesson();
  expect(await screen.findByText('1 waiting to upload')).toBeOnTheScreen();
  expect(screen.getByText('15 of 20 XP')).toBeOnTheScreen();

  server.switches.offline = false;
  const [onNetwork] = NetInfo.addEventListener.mock.lastCall;
  await act(async () => [false, true].forEach((isConnected) => onNetwork({ isConnected })));
  await waitFor(() => expect(screen.queryByText('1 waiting to upload')).toBeNull());
  expect(user.facts.filter(({ kind }) => kind === 'attempt')).toHaveLength(1);
  expect(screen.getByText('15 of 20 XP')).toBeOnTheScreen();
});
