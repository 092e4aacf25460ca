import { Platform } from 'react-native';

import { Announcer } from './Announcer.js';

/** Goes beside `aria-live` text, which iOS alone does not read out. */
export const LiveOnIos = ({ text }) => Platform.OS === 'ios' && <Announcer text={text} />;
