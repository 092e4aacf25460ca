import AsyncStorage from '@react-native-async-storage/async-storage';
import { checkValidArgs } from '@react-native-async-storage/async-storage/src/helpers';

import { createStorage } from '../storage.js';

test('a download whose lessons were all retired meanwhile is not taken for a full disk', async () => {
  const storage = createStorage({ ...AsyncStorage, multiSet: async (pairs) => checkValidArgs(pairs) }, {});
  await expect(storage.cache([])).resolves.toBeUndefined();
});
