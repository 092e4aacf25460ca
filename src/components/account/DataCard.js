import { ActivityIndicator } from 'react-native';

import { downloadMyData } from '../../store/account.js';
import { useT } from '../../utils/i18n.js';
import { useColors } from '../../utils/theme.js';
import { Card } from '../shared/Card.js';
import { Row } from '../shared/Row.js';
import { useAction } from '../shared/useAction.js';

/** What a learner can do about their data. `onOpen` takes the name of a screen. */
export function DataCard({ onOpen }) {
  const t = useT();
  const colors = useColors();
  const download = useAction(downloadMyData);
  return (
    <Card isFlush>
      <Row icon="lock" title={t('data.privacy')} onPress={() => onOpen('Privacy')} />
      <Row
        icon="download"
        title={t('data.download')}
        aria-busy={download.isBusy}
        trailing={download.isBusy ? <ActivityIndicator aria-hidden color={colors.primary} /> : null}
        onPress={download.run}
      />
      <Row
        icon="trash"
        iconTone="wrong"
        tone="wrong"
        title={t('data.delete')}
        onPress={() => onOpen('DeleteAccount')}
      />
    </Card>
  );
}
