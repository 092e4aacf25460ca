import { File } from 'expo-file-system';

/** The bytes of what the document picker gave. */
export const readPicked = ({ uri }) => new File(uri).bytes();
