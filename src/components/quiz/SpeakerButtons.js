import { StyleSheet, View } from 'react-native';

import { speechOf } from '../../../rules/scripts.js';
import { useSay } from '../../store/voices.js';
import { useT } from '../../utils/i18n.js';
import { useColors } from '../../utils/theme.js';
import { IconButton } from '../shared/Button.js';

/** Speaks what `text` has in the language being learnt. Absent when it has none, or the device has no voice for it. */
export function SpeakerButtons({ text, languageCode, isCompact, isLarge }) {
  const t = useT();
  const colors = useColors();
  const say = useSay(languageCode);
  const speech = say && speechOf(text, languageCode);
  if (!speech) return null;
  if (isCompact) return <IconButton icon="speaker" label={t('speech.play')} onPress={() => say(speech)} />;
  const tint = { backgroundColor: colors.primaryTint };
  return (
    <View style={styles.row}>
      <IconButton
        icon="speaker"
        tone={isLarge ? 'onPrimary' : 'primary'}
        label={t('speech.play')}
        onPress={() => say(speech)}
        style={isLarge ? [styles.large, { backgroundColor: colors.primary }] : tint}
      />
      <IconButton icon="snail" label={t('speech.slow')} onPress={() => say(speech, true)} style={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  large: { width: 80, height: 80, borderRadius: 40 },
});
