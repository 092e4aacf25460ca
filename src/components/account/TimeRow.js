import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { notifyError } from '../../store/notices.js';
import { digits, useLanguage, useT } from '../../utils/i18n.js';
import { useColors } from '../../utils/theme.js';
import { Button } from '../shared/Button.js';
import { Row } from '../shared/Row.js';
import { Sheet } from '../shared/Sheet.js';

// A time of day belongs to no zone. Picking it in UTC keeps a clock change or a journey from shifting it.
const PICKER = { mode: 'time', timeZoneName: 'UTC' };
const dateOf = (time) => new Date(`2000-01-01T${time}:00Z`);
const timeOf = (date) => date.toISOString().slice(11, 16);

/** A row that shows a time of day (HH:mm) and opens the platform's picker: a dialog on Android, a wheel on iOS. */
export function TimeRow({ title, value, onChange }) {
  const t = useT();
  const colors = useColors();
  const language = useLanguage();
  const [draft, setDraft] = useState(null);
  const is24Hour = Boolean(getCalendars()[0]?.uses24hourClock);
  const twelveHours = { hour: 'numeric', minute: '2-digit', hour12: true, timeZone: 'UTC' };
  const shown = digits(is24Hour ? value : dateOf(value).toLocaleTimeString(language, twelveHours));

  function open() {
    if (Platform.OS === 'ios') return setDraft(dateOf(value));
    const onValueChange = (_, date) => onChange(timeOf(date));
    DateTimePickerAndroid.open({ ...PICKER, value: dateOf(value), is24Hour, onValueChange, onError: notifyError });
  }

  function save() {
    setDraft(null);
    onChange(timeOf(draft));
  }

  return (
    <>
      <Row title={title} detail={shown} onPress={open} />
      {draft && (
        <Sheet title={title} onClose={() => setDraft(null)} footer={<Button onPress={save}>{t('common.save')}</Button>}>
          <DateTimePicker
            {...PICKER}
            display="spinner"
            themeVariant={colors.isDark ? 'dark' : 'light'}
            accessibilityLabel={title}
            value={draft}
            onValueChange={(_, date) => setDraft(date)}
            style={styles.wheel}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
