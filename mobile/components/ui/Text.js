import { Text as NativeText, StyleSheet } from 'react-native';
import { color, fontSize } from '../../styles/tokens';

export function Text({ size = 'body', tone = 'ink', bold, center, style, ...props }) {
  return (
    <NativeText
      style={[sizes[size], tones[tone], bold && styles.bold, center && styles.center, style]}
      {...props}
    />
  );
}

const sheetOf = (tokens, property) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, { [property]: value }])),
  );

const sizes = sheetOf(fontSize, 'fontSize');
const tones = sheetOf(color, 'color');
const styles = StyleSheet.create({ bold: { fontWeight: '700' }, center: { textAlign: 'center' } });
