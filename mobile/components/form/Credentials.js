import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/tokens';

/** Fields with a password among them. In a browser this is a form element, which password managers look for. */
export function Credentials({ children }) {
  return (
    <View role="form" style={styles.fields}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.lg } });
