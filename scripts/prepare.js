// npm runs this after installing in a checkout, before packing, and when it installs the package from a git URL.
import { existsSync, statSync } from 'node:fs';

const { CI, npm_command, npm_config_global, _PACOTE_NO_PREPARE_: gitSource } = process.env;

function refuse(advice) {
  console.error(advice);
  process.exit(1);
}

// npm would report success, and leave only a link to a clone that it has deleted.
if (gitSource && npm_config_global === 'true') {
  refuse('npm cannot build a git URL under --global. Run `npm pack GIT_URL`, then `npm install -g` the tarball.');
}

if (existsSync('node_modules/expo')) {
  // In a linked worktree .git is a file, and setting up hooks there would switch them on for every other worktree.
  if (statSync('.git', { throwIfNoEntry: false })?.isDirectory() && !CI) {
    const { default: installHooks } = await import('husky');
    installHooks();
  }
  await import('./build-web.js');
} else if (npm_command === 'pack') {
  refuse('The tarball must carry the built web app. Run `npm ci` first.');
} else {
  console.log('The web app was not built, since the development dependencies are not installed.');
}
