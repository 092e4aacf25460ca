import { StyleSheet, View } from 'react-native';

import { Button } from '../shared/Button.js';

/** Secondary actions side by side, wrapping as they must. */
export const ButtonRow = ({ children }) => <View style={styles.row}>{children}</View>;

export const RowButton = (props) => <Button mode="outlined" style={styles.button} {...props} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, maxWidth: '100%' },
});
