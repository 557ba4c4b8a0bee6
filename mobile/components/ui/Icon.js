import Ionicons from '@expo/vector-icons/Ionicons';
import { color, size as sizes } from '../../styles/tokens';

export function Icon({ name, tone = 'ink', size = 'icon' }) {
  return <Ionicons name={name} color={color[tone]} size={sizes[size]} aria-hidden />;
}
