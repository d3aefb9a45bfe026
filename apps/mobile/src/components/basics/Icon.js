import Ionicons from '@expo/vector-icons/Ionicons';
import { inks } from '../../styles/colors';

/** Icons decorate: the control around one carries the label. */
export default function Icon({ name, size = 22, tone = 'plain', style }) {
  return <Ionicons aria-hidden name={name} size={size} color={inks[tone]} style={style} />;
}
