import IconCircle from './IconCircle';
import { CheckIcon, MinusIcon, SkipIcon } from './icons';

const ICONS = { done: CheckIcon, skipped: SkipIcon, pending: MinusIcon };

/** Marks a session step's outcome. */
export default function OutcomeIcon({ outcome }) {
  const variant = outcome === 'done' ? 'soft' : 'muted';
  return <IconCircle icon={ICONS[outcome]} variant={variant} size={28} iconSize={15} />;
}
