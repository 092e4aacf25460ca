// npm runs this after installing in a checkout, before packing, and when it installs the package from a git URL.
import { existsSync, statSync } from 'node:fs';

// An install with --omit=dev has neither tool, and serves only the API.
if (existsSync('node_modules/expo')) {
  // In a linked worktree .git is a file, and setting up hooks there would switch them on for every other worktree.
  if (statSync('.git', { throwIfNoEntry: false })?.isDirectory() && !process.env.CI) {
    const { default: installHooks } = await import('husky');
    installHooks();
  }
  await import('./build-web.js');
}
