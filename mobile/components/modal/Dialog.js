import { ScrollView, StyleSheet, View } from 'react-native';
import { shared } from '../../styles/shared';
import { color, size, space } from '../../styles/tokens';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Modal } from './Modal';

export function Dialog({ title, yes = 'OK', no, onAnswer, children }) {
  return (
    <Modal transparent aria-label={title} onRequestClose={() => onAnswer(false)}>
      <View style={styles.scrim}>
        <View style={[shared.card, styles.dialog]}>
          <ScrollView tabIndex={0} contentContainerStyle={styles.words}>
            <Text role="heading" aria-level={2} size="large" bold>
              {title}
            </Text>
            {children}
          </ScrollView>
          {yes && <Button kind="main" label={yes} onPress={() => onAnswer(true)} />}
          {no && <Button label={no} onPress={() => onAnswer(false)} />}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: color.scrim,
  },
  dialog: { width: '100%', maxWidth: size.dialog, maxHeight: '85%', padding: space.lg, gap: space.sm },
  words: { gap: space.md, paddingBottom: space.md },
});
