import { test } from 'node:test';

import { attemptItem, editContent, seedTrack, sync } from '../server/__tests__/content.js';
import { WORD_RECORD } from '../src/__tests__/standIn.js';
import { bn } from '../src/utils/locales/bn/index.js';
import { privacy } from '../src/utils/locales/bn/privacy.js';
import { field } from './support/account.js';
import { assertAccessible, see, tap } from './support/page.js';
import { check, goOn, playQuestions, startNextLesson } from './support/play.js';
import { useWorld } from './support/world.js';

const world = useWorld();
const locale = 'bn-BD';

test('in Bangla, Progress, Settings, Privacy, the Word sheet, deletion and reset pass axe', async (t) => {
  const { database } = world.server;
  const track = await seedTrack(database, { lessons: 2 });
  const [question, ...others] = track.lessons[1].questions;
  await editContent(database, track, 'questions', question.id, { lookupWord: 'resilient' });
  const account = await world.newAccount({ trackIds: [track.id] });
  await sync(account, attemptItem(track.lessons[0], Date.now(), { wrong: 1 }));
  const page = await world.openPhone(t, { account, locale });
  const reply = { headers: { 'access-control-allow-origin': '*' }, json: [WORD_RECORD] };
  await page.route('https://api.dictionaryapi.dev/**', (route) => route.fulfill(reply));

  async function visit(name, text) {
    await tap(page, name);
    await see(page, text);
    await assertAccessible(page, name);
  }

  await see(page, bn.home.today);
  await startNextLesson(page);
  await check(page, question);
  await visit(bn.word.lookUp, bn.word.service);
  await tap(page, bn.common.close);
  await goOn(page);
  await playQuestions(page, others, { wrong: [0] });
  await page.goBack();

  await visit(bn.progress.title, '৬৭%');
  await tap(page, bn.common.back);
  await visit(bn.settings.title, bn.reminder.needsPhone);
  await visit(bn.data.privacy, privacy.privacy.server.title);
  await tap(page, bn.common.back);
  await visit(bn.data.delete, bn.deletion.final);
  await field(page, bn.deletion.prompt).fill(bn.deletion.word);
  await tap(page, bn.deletion.confirm);

  await tap(page, bn.welcome.toSignIn);
  await visit(bn.reset.forgot, bn.reset.title);
  await field(page, bn.welcome.email).fill(account.email);
  await visit(bn.reset.ask, bn.reset.code);
});
