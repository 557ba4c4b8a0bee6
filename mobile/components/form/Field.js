import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { shared } from '../../styles/shared';
import { Text } from '../ui/Text';

/** Each field's view by name, so that the form can scroll to the first error. */
export const FieldViews = createContext(null);

/** A bold label, its error on the same row, and the control below. */
export function Field({ name, label, optional, hint, error, children }) {
  const views = useContext(FieldViews);

  function register(view) {
    views?.set(name, view);
  }

  return (
    <View ref={register} collapsable={false} style={shared.stack}>
      <View style={shared.spread}>
        <Text bold style={shared.shrink}>
          {label}
          {optional && (
            <Text size="small" tone="muted" style={REGULAR}>
              {'  optional'}
            </Text>
          )}
        </Text>
        {error && (
          <Text role="alert" size="small" bold tone="red" style={shared.shrink}>
            {error.message}
          </Text>
        )}
      </View>
      {children}
      {hint && (
        <Text size="small" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const REGULAR = { fontWeight: '400' };
