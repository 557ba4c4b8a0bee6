import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useHeaderHeight } from '@react-navigation/elements';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../../hooks/useServerData';
import { shared } from '../../styles/shared';
import { color, space, tint } from '../../styles/tokens';
import { Text } from './Text';

/** What every screen has around its content: the offline strip, and a footer above the keyboard and safe area. */
export function ScreenFrame({ footer, children }) {
  const insets = useSafeAreaInsets();
  const isOverTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isOverTabBar ? 0 : insets.bottom,
  };

  return (
    <View style={[shared.page, footer && styles.behindFooter, safeArea]}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={useHeaderHeight()} style={shared.page}>
        {!useOnline() && (
          <Text role="status" size="small" bold center tone="amber" style={styles.offline}>
            Offline. Showing what is saved on this device.
          </Text>
        )}
        {children}
        {footer && (
          <View style={styles.footer}>
            <View style={[shared.column, shared.stack]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

export function Screen({ footer, scrollRef, contentRef, children }) {
  return (
    <ScreenFrame footer={footer}>
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View ref={contentRef} collapsable={false} style={shared.column}>
          {children}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  offline: { padding: space.sm, backgroundColor: tint.amber },
  behindFooter: { backgroundColor: color.card },
  footer: { borderTopWidth: 1, borderColor: color.divider, backgroundColor: color.card },
});
