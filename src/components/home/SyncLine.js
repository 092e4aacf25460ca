import { useCatalogue } from '../../store/catalogue.js';
import { useSession } from '../../store/session.js';
import { syncNow, useSync } from '../../store/sync.js';
import { useWallet } from '../../store/wallet.js';
import { useT } from '../../utils/i18n.js';
import { Button } from '../shared/Button.js';
import { IconLine, Inline } from '../shared/Inline.js';
import { ProgressBar } from '../shared/ProgressBar.js';
import { useIsLasting } from '../shared/useIsLasting.js';

// An upload or download that is over in this time is not worth a line that comes and goes.
const BLINK = 700;

/** Says quietly what has yet to be uploaded, and offers the way to get it moving. */
export function UploadLine({ onSignIn }) {
  const t = useT();
  const waiting = useWallet((state) => state.waiting);
  const hasToken = useSession((state) => Boolean(state.token));
  const hasFailed = useSync((state) => state.failures > 0);
  const isWaiting = useIsLasting(waiting > 0, BLINK) || (waiting > 0 && hasFailed);
  if (hasToken && !isWaiting) return null;
  return (
    <Inline spread>
      {waiting > 0 && <IconLine icon="upload">{t('sync.waiting', { count: waiting })}</IconLine>}
      {!hasToken && (
        <Button mode="outlined" onPress={onSignIn}>
          {t('sync.signIn')}
        </Button>
      )}
      {hasToken && hasFailed && (
        <Button mode="text" onPress={syncNow}>
          {t('common.retry')}
        </Button>
      )}
    </Inline>
  );
}

export function DownloadLine() {
  const t = useT();
  const download = useCatalogue((state) => state.download);
  if (!useIsLasting(Boolean(download), BLINK)) return null;
  const label = t('sync.downloading', download);
  return (
    <>
      <IconLine icon="download">{label}</IconLine>
      <ProgressBar label={label} value={download.done} max={download.total} />
    </>
  );
}
