import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { MATCH, SINGLE, TRUE_FALSE, TYPED, courseOf } from '../../__tests__/courses.js';
import { check, choose, findButton, goOn, openApp, relaunch, startLesson, tap, wait } from '../../__tests__/phone.js';

const THREE = courseOf([[SINGLE, TRUE_FALSE, TYPED]]);

const type = async (text) =>
  fireEvent(await screen.findByLabelText('Your answer'), 'change', { nativeEvent: { text } });

async function pair(left, right, which = 0) {
  await tap(left);
  fireEvent.press(screen.getAllByRole('button', { name: new RegExp(`^${right}$`) }).at(which));
}

test('a lesson with all four types of question is played to its result and uploaded', async () => {
  const { user } = await openApp(
    courseOf([
      [SINGLE, TRUE_FALSE, TYPED, MATCH],
      [SINGLE, TRUE_FALSE, TYPED],
    ]),
  );
  await startLesson();
  expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
  await choose(/der Hund/);
  await check('Correct');
  await goOn();
  await choose(/True/);
  await check('Correct');
  await goOn();
  await type('die T');
  await tap('Insert ü');
  await type(`${screen.getByLabelText('Your answer').props.value}r`);
  await check('Correct');
  expect(screen.getByText('3 in a row!')).toBeOnTheScreen();
  await goOn();
  await pair('Hund', 'der', -1);
  await pair('Tisch', 'der');
  expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
  await pair('Katze', 'die');
  await check('Correct');
  await goOn();

  expect(await screen.findByText('15 XP')).toBeOnTheScreen();
  expect(screen.getByText('2 Diamonds')).toBeOnTheScreen();
  expect(screen.getByText('Unlocked: Lesson 2')).toBeOnTheScreen();
  await waitFor(() => expect(user.facts).toContainEqual(expect.objectContaining({ correctFirstTry: 4, total: 4 })));
});

test('a wrong answer is felt, announced and explained, and two quick taps on Check cost one Heart', async () => {
  await openApp(THREE);
  await startLesson();
  await choose(/die Katze/);
  const button = await findButton('Check');
  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText('Incorrect');

  expect(screen.getByText(SINGLE.explanation)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Hearts: 4' })).toBeOnTheScreen();
  expect(Haptics.notificationAsync).toHaveBeenLastCalledWith('error');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Incorrect. Right answer: der Hund. Hund is related to hound. You lost a Heart. This question comes back at the end.',
  );
  await tap('Lesson notes');
  expect(await screen.findByText('gender')).toBeOnTheScreen();
});

test('a missed last question comes straight back, cleared, and a missing accent is named', async () => {
  await openApp(courseOf([[TYPED]]));
  await startLesson();
  await type('Tur');
  await check('Incorrect');
  expect(screen.getByText('Only an accent is off.')).toBeOnTheScreen();
  await goOn();
  expect(await screen.findByText('Review: you missed this earlier')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your answer').props).toMatchObject({
    value: '',
    autoCorrect: false,
    autoCapitalize: 'none',
    maxLength: 200,
  });
});

test('Undo frees the last pair', async () => {
  await openApp(courseOf([[MATCH]]));
  await startLesson();
  await pair('Hund', 'der');
  await pair('Katze', 'die');
  await tap('Undo');
  expect(screen.queryByRole('button', { name: /paired with die/ })).toBeNull();
  expect(screen.getByRole('button', { name: /paired with der/ })).toBeOnTheScreen();
});

test('a killed app resumes at the same question, with its Hearts, and with no network', async () => {
  const { server } = await openApp(THREE);
  await startLesson();
  await choose(/die Katze/);
  await check('Incorrect');
  await goOn();
  await wait(0);
  server.switches.offline = true;
  await relaunch();
  expect(await screen.findByText(TRUE_FALSE.prompt)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Hearts: 4' })).toBeOnTheScreen();
});

test('the back button asks before quitting, and lost Hearts stay lost', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const { user } = await openApp(THREE);
  await startLesson();
  await choose(/die Katze/);
  await check('Incorrect');
  act(() => void listen.mock.calls.findLast(([name]) => name === 'hardwareBackPress')[1]());
  expect(await screen.findByText('Quit this lesson?')).toBeOnTheScreen();
  fireEvent.press(screen.getAllByRole('button', { name: 'Quit' }).at(-1));
  expect(await screen.findByLabelText(/^Hearts: 4, /)).toBeOnTheScreen();
  await waitFor(() => expect(user.facts).toContainEqual(expect.objectContaining({ state: 'abandoned' })));
});

test('an answer that cannot be saved gets no verdict, and can be checked again', async () => {
  await openApp(THREE);
  await startLesson();
  await wait(50);
  await choose(/der Hund/);
  const write = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockRejectedValue(new Error('database or disk is full'));
  await tap('Check');
  await tap('Dismiss');
  await screen.findByText('This device is full. Free some space, then try again.');
  expect(screen.queryByText('Correct')).toBeNull();
  AsyncStorage.multiSet.mockImplementation(write);
  await check('Correct');
});
