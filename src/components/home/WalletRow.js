import { StyleSheet, View } from 'react-native';

import { useHearts, useNextHeart, useStreak } from '../../store/clock.js';
import { useWallet } from '../../store/wallet.js';
import { countdownText, digits, useT } from '../../utils/i18n.js';
import { RADIUS, useColors } from '../../utils/theme.js';
import { Icon } from '../shared/Icon.js';
import { Inline } from '../shared/Inline.js';
import { Text } from '../shared/Text.js';
import { Touchable } from '../shared/Touchable.js';

export const StatRow = ({ children }) => <View style={styles.row}>{children}</View>;

export function Stat({ icon, iconTone = icon, name, count, caption, onPress }) {
  const t = useT();
  const colors = useColors();
  const Frame = onPress ? Touchable : View;
  const label = [t('wallet.stat', { name, count }), caption].filter(Boolean).join(', ');
  return (
    <Frame
      accessible
      aria-label={label}
      {...(onPress ? { onPress } : { role: 'img' })}
      style={[styles.stat, { backgroundColor: colors.card, borderColor: colors.line }]}
    >
      <Text size="small" tone="muted" centered>
        {name}
      </Text>
      <Inline centered style={styles.figure}>
        <Icon name={icon} tone={iconTone} />
        <Text size="large" bold>
          {digits(count)}
        </Text>
      </Inline>
      {caption && (
        <Text size="small" tone="muted" centered>
          {caption}
        </Text>
      )}
    </Frame>
  );
}

function HeartsStat({ onPress }) {
  const t = useT();
  const hearts = useHearts();
  const wait = useNextHeart();
  const caption = wait === null ? undefined : t('wallet.nextShort', { time: countdownText(wait) });
  return <Stat icon="heart" name={t('wallet.hearts')} count={hearts} caption={caption} onPress={onPress} />;
}

export function WalletRow({ onHeartsPress }) {
  const t = useT();
  const streak = useStreak();
  const diamonds = useWallet((state) => state.wallet.diamonds);
  return (
    <StatRow>
      <Stat icon="flame" iconTone={streak.isDue ? 'outline' : 'flame'} name={t('wallet.streak')} count={streak.count} />
      <HeartsStat onPress={onHeartsPress} />
      <Stat icon="diamond" name={t('wallet.diamonds')} count={diamonds} />
    </StatRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  stat: { flexGrow: 1, minWidth: '30%', padding: 8, borderWidth: 1, borderRadius: RADIUS },
  figure: { columnGap: 6 },
});
