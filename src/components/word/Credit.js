import { Linking, StyleSheet } from 'react-native';

import { notifyError } from '../../store/notices.js';
import { Inline } from '../shared/Inline.js';
import { Text } from '../shared/Text.js';
import { Touchable } from '../shared/Touchable.js';

function Link({ url, children }) {
  if (!url) return <Text size="small">{children}</Text>;
  return (
    <Touchable role="link" onPress={() => Linking.openURL(url).catch(notifyError)} style={styles.link}>
      <Text size="small" tone="primary" style={styles.underlined}>
        {children}
      </Text>
    </Touchable>
  );
}

/** Names and links the source and the licence of a dictionary's text or recording, where it gave them. */
export function Credit({ label, credit: { source, license, licenseUrl } }) {
  if (!source && !license) return null;
  return (
    <Inline style={styles.credit}>
      <Text size="small" tone="muted">
        {label}
      </Text>
      {source && <Link url={source}>{source.split('/')[2]}</Link>}
      {license && <Link url={licenseUrl}>{license}</Link>}
    </Inline>
  );
}

const styles = StyleSheet.create({
  credit: { rowGap: 0 },
  link: { maxWidth: '100%', justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
