import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { shared } from '../styles/shared';
import { color, fontSize } from '../styles/tokens';
import { formatDay, formatTime } from '../utils/time';

/** The phone's own picker. Android has no mode for both, so it asks for the day and then the time. */
export function DateInput({ label, withTime, value, onChange }) {
  const [picking, setPicking] = useState(null);
  const isAndroid = Platform.OS === 'android';
  const shown = (withTime ? formatTime(value) : formatDay(value)) ?? 'Choose…';

  function toggle() {
    if (picking) return setPicking(null);
    const date = value ?? new Date();
    setPicking({ mode: withTime && !isAndroid ? 'datetime' : 'date', date });
    // iOS reports only changes, so what it opens on counts as chosen.
    if (!isAndroid) onChange(date);
  }

  function picked(event, date) {
    if (isAndroid && withTime && picking.mode === 'date') return setPicking({ mode: 'time', date });
    setPicking(isAndroid ? null : { ...picking, date });
    onChange(date);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${shown}`}
        onPress={toggle}
        style={[shared.input, shared.row]}
      >
        <Text style={styles.text}>{shown}</Text>
      </Pressable>
      {picking && (
        <DateTimePicker
          key={picking.mode}
          mode={picking.mode}
          value={picking.date}
          display={isAndroid ? 'default' : 'spinner'}
          themeVariant="light"
          onValueChange={picked}
          onDismiss={() => setPicking(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ text: { color: color.ink, fontSize: fontSize.body } });
