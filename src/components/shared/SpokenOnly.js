import { StyleSheet, Text } from 'react-native';

/** Words that a screen reader adds to a control's own text, and that are not drawn. */
export const SpokenOnly = ({ children }) => <Text style={styles.hidden}>{children}</Text>;

const styles = StyleSheet.create({ hidden: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' } });
