import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SLOW_CALL } from '../../services/client.js';
import { errorText, useT } from '../../utils/i18n.js';
import { GUTTER, useColors } from '../../utils/theme.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** Says why there is nothing to show. Its children are the buttons that say what to do next. */
export function Empty({ icon = 'book', title, body, children }) {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={40} tone="outline" />
      <Text size="large" bold centered>
        {title}
      </Text>
      {body ? (
        <Text tone="muted" centered>
          {body}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function RetryButton({ onPress }) {
  const t = useT();
  return (
    <Button mode="outlined" icon="repeat" onPress={onPress}>
      {t('common.retry')}
    </Button>
  );
}

export const Failed = ({ error, onRetry }) => (
  <Empty icon="alert" title={errorText(error)}>
    {onRetry && <RetryButton onPress={onRetry} />}
  </Empty>
);

/** A spinner, which offers `onRetry` after 10 seconds. */
export function Loading({ onRetry }) {
  const t = useT();
  const colors = useColors();
  const [isSlow, setSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_CALL);
    return () => clearTimeout(timer);
  }, [isSlow]);

  const retry = () => {
    setSlow(false);
    onRetry();
  };

  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" aria-label={t('common.loading')} color={colors.primary} />
      {isSlow && <Text tone="muted">{t('common.slow')}</Text>}
      {isSlow && onRetry && <RetryButton onPress={retry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: GUTTER },
});
