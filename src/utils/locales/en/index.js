import { account } from './account.js';
import { common } from './common.js';
import { learning } from './learning.js';
import { quiz } from './quiz.js';

export const en = { ...common, ...account, ...learning, ...quiz };
