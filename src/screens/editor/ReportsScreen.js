import { StyleSheet } from 'react-native';

import { Pager } from '../../components/editor/Pager.js';
import { usePagedList } from '../../components/editor/usePagedList.js';
import { nameOf } from '../../components/editor/wording.js';
import { Button } from '../../components/shared/Button.js';
import { Card } from '../../components/shared/Card.js';
import { Row } from '../../components/shared/Row.js';
import { Screen } from '../../components/shared/Screen.js';
import { Empty, Failed, Loading } from '../../components/shared/States.js';
import { useAction } from '../../components/shared/useAction.js';
import { editorApi } from '../../store/editor.js';
import { digits, useT } from '../../utils/i18n.js';

function ReportedQuestion({ report, onOpen, onResolved }) {
  const t = useT();
  const resolve = useAction(() => editorApi.resolveReports(report.questionId).then(onResolved));
  const reasons = Object.entries(report.reasons).map(
    ([reason, count]) => `${t(`report.reasons.${reason}`)} (${digits(count)})`,
  );
  return (
    <Card isFlush>
      <Row title={nameOf(report)} detail={[report.lessonTitle, ...reasons].join('\n')} onPress={onOpen} />
      <Button mode="text" icon="check" style={styles.resolve} isBusy={resolve.isBusy} onPress={resolve.run}>
        {t('editor.reports.resolve')}
      </Button>
    </Card>
  );
}

export function ReportsScreen({ navigation, open }) {
  const t = useT();
  const { value, error, reload, pager } = usePagedList(editorApi.listReports);
  return (
    <Screen title={t('editor.reports.title')} onBack={navigation.goBack}>
      {!value && (error ? <Failed error={error} onRetry={reload} /> : <Loading onRetry={reload} />)}
      {value?.total === 0 && (
        <Empty icon="flag" title={t('editor.reports.empty')} body={t('editor.reports.emptyHint')} />
      )}
      {value && <Pager {...pager} />}
      {value?.reports.map((report) => (
        <ReportedQuestion
          key={report.questionId}
          report={report}
          onOpen={() => open('form', { kind: 'questions', id: report.questionId })}
          onResolved={reload}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ resolve: { alignSelf: 'flex-end', marginRight: 8 } });
