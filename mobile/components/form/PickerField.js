import { useMemo, useRef } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { foldText } from '../../../domain/text.js';
import { shared } from '../../styles/shared';
import { color, fontSize, radius, size, tint } from '../../styles/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Field } from './Field';

const SEARCH_FROM = 8;

/** A searchable list. `none` names the choice of nothing, where that is allowed. */
export function Picker({ label, options, value, onChange, none, invalid }) {
  const dropdown = useRef(null);
  // Copies, because the library writes an index into each item.
  const data = useMemo(
    () => [...(none ? [{ value: '', label: none }] : []), ...options.map((option) => ({ ...option }))],
    [none, options],
  );
  const chosen = data.find((option) => option.value === (value ?? ''));
  const shown = chosen?.label ?? 'Choose…';

  return (
    <View>
      {/* The library's own trigger has no role, so it lies hidden under ours and only anchors the list. */}
      <View importantForAccessibility="no" style={[StyleSheet.absoluteFill, styles.anchor]}>
        <Dropdown
          ref={dropdown}
          data={data}
          labelField="label"
          valueField="value"
          value={value ?? ''}
          onChange={(option) => onChange(option.value || null)}
          search={data.length >= SEARCH_FROM}
          searchQuery={(typed, text) => foldText(text).includes(foldText(typed))}
          searchPlaceholder="Search"
          searchPlaceholderTextColor={color.placeholder}
          accessibilityLabel={`${label} search`}
          flatListProps={{ accessibilityLabel: undefined }}
          autoScroll={false}
          inverted={false}
          activeColor={tint.blue}
          style={shared.fill}
          containerStyle={styles.list}
          itemTextStyle={styles.text}
          inputSearchStyle={[styles.text, styles.search]}
        />
      </View>
      <Touchable
        aria-label={`${label}: ${shown}`}
        onPress={() => dropdown.current.open()}
        style={[shared.input, shared.row, invalid && shared.invalid]}
      >
        <Text tone={chosen ? 'ink' : 'placeholder'} style={shared.fill}>
          {shown}
        </Text>
        <Icon name="chevron-down" tone="muted" />
      </Touchable>
    </View>
  );
}

export function PickerField({ name, label, optional, hint, onPicked, ...picker }) {
  const { field, fieldState } = useController({ name });

  function pick(value) {
    if (value === field.value) return;
    field.onChange(value);
    onPicked?.();
  }

  return (
    <Field name={name} label={label} optional={optional} hint={hint} error={fieldState.error}>
      <Picker {...picker} label={label} value={field.value} onChange={pick} invalid={fieldState.invalid} />
    </Field>
  );
}

const styles = StyleSheet.create({
  anchor: { opacity: 0, visibility: 'hidden' },
  list: { overflow: 'hidden', borderColor: color.border, borderRadius: radius.control },
  text: { color: color.ink, fontSize: fontSize.body },
  search: { height: size.touch, minWidth: 0, borderRadius: radius.control },
});
