import { StyleSheet, View } from 'react-native';
import { shared } from '../../styles/shared';
import { color, tint } from '../../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MARKS = { radio: ['radio-button-off', 'radio-button-on'], checkbox: ['square-outline', 'checkbox'] };

/** One choice, as a radio button or a checkbox. `bare` leaves out the frame. */
export function Chip({ label, hint, role = 'radio', checked, bare, style, ...props }) {
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      style={[shared.row, !bare && shared.input, !bare && checked && styles.checked, style]}
      {...props}
    >
      <Icon name={MARKS[role][Number(checked)]} tone={checked ? 'blue' : 'muted'} />
      {label && (
        <View style={shared.shrink}>
          <Text bold={Boolean(hint)} tone={checked ? 'blue' : 'ink'}>
            {label}
          </Text>
          {hint && (
            <Text size="small" tone="muted">
              {hint}
            </Text>
          )}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ checked: { borderColor: color.blue, backgroundColor: tint.blue } });
