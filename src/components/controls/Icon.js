import Ionicons from '@expo/vector-icons/Ionicons';

import { useColors } from '../../contexts/ColorsContext.js';

/** A decorative Ionicons glyph. The control around it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'accent' }) {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
