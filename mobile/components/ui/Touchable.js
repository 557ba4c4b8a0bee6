import { Pressable, StyleSheet } from 'react-native';
import { DIMMED, size } from '../../styles/tokens';

/** Anything that can be tapped: big enough for a thumb, and dimmed while pressed. */
export function Touchable({ role = 'button', onPress, disabled, style, ...props }) {
  // In a browser, Pressable answers the space bar for buttons only.
  function pressOnSpace(event) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, maxWidth: '100%' },
  dimmed: { opacity: DIMMED },
});
