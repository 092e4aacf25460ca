import { TrackChooser } from '../components/account/TrackChooser.js';
import { Button } from '../components/shared/Button.js';
import { Screen } from '../components/shared/Screen.js';
import { Text } from '../components/shared/Text.js';
import { changeProfile } from '../store/account.js';
import { notifyError } from '../store/notices.js';
import { useWallet } from '../store/wallet.js';
import { useT } from '../utils/i18n.js';

export function FollowedTracksScreen({ navigation }) {
  const t = useT();
  const followed = useWallet((state) => state.profile.followedTrackIds);
  const footer = <Button onPress={navigation.goBack}>{t('result.done')}</Button>;
  return (
    <Screen title={t('settings.tracks')} onBack={navigation.goBack} footer={footer}>
      <Text tone="muted">{t('settings.tracksHint')}</Text>
      <TrackChooser value={followed} onChange={(ids) => changeProfile({ followedTrackIds: ids }).catch(notifyError)} />
    </Screen>
  );
}
