import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Callout } from '@/components/ui/Callout';

/** Why the server turned a form down, if it did. */
export function Refusal({ message }: { message: string | undefined }) {
  return message ? <Callout tint="danger" icon={CircleAlert} message={message} /> : null;
}
