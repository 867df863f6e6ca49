import Ionicons from '@expo/vector-icons/Ionicons';

import { useColors } from '../hooks/useColors';

/** A decorative Ionicons glyph, hidden from screen readers. */
export default function Icon({ name, size = 20, tone = 'secondaryText' }) {
  return <Ionicons name={name} size={size} color={useColors()[tone]} aria-hidden />;
}
