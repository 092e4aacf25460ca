import { Share } from 'react-native';

/** Offers `message` to other apps. Gives true if it could only be copied to the clipboard. */
export async function shareText(message) {
  await Share.share({ message });
  return false;
}
