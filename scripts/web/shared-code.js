import { hash } from 'node:crypto';
import { readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const SCRIPTS = '_expo/static/js/web';

/**
 * Expo puts what two on-demand chunks share, here the navigator and most components, in a script that the page loads
 * before Welcome. The Editor opens only from the learner's app, so that script is moved into the learner's chunk.
 */
export function deferSharedCode(folder) {
  const scripts = join(folder, SCRIPTS);
  const take = (stem) => {
    const name = readdirSync(scripts).find((each) => each.startsWith(`${stem}-`));
    const code = readFileSync(join(scripts, name), 'utf8');
    rmSync(join(scripts, name));
    return { name, code };
  };
  // Scripts are cached for good, so changed code needs a new name.
  const put = (stem, code) => {
    const name = `${stem}-${hash('md5', code)}.js`;
    writeFileSync(join(scripts, name), code);
    return name;
  };

  const [runtime, shared, learner, entry] = ['__expo-metro-runtime', '__common', 'LearnerApp', 'index'].map(take);
  const learnerName = put('LearnerApp', `${shared.code}\n${learner.code}`);
  const entryName = put('index', `${runtime.code}\n${entry.code.replaceAll(learner.name, learnerName)}`);

  const page = join(folder, 'index.html');
  const isMerged = (tag) => tag.includes(runtime.name) || tag.includes(shared.name);
  const html = readFileSync(page, 'utf8').replace(/<script [^>]*><\/script>/g, (tag) => (isMerged(tag) ? '' : tag));
  writeFileSync(page, html.replace(entry.name, entryName));
}
