import { StyleSheet, TextInput, View } from 'react-native';
import { space } from '../../styles/tokens';

/**
 * Fields with a password among them, marked up for password managers.
 * Where no field asks for the address, `email` tells them whose password it is.
 */
export function Credentials({ email, children }) {
  return (
    <View role="form" style={styles.fields}>
      {email && <TextInput readOnly autoComplete="username" value={email} style={styles.hidden} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.lg }, hidden: { display: 'none' } });
