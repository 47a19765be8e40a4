import { memo } from 'react';

import {
  AppText,
  Card,
  CardHeader,
  ChevronRightIcon,
  IconCircle,
  InsetPanel,
  MaterialTile,
  TextPair,
} from '../../components/ui';
import {
  formatSessionStart,
  formatSessionSummary,
  SESSION_STATE_LABELS,
} from '../../domain/history';
import { useDeviceStore } from '../../hooks/useAppContext';

/** With `onOpen`, the card is a button that calls `onOpen(session)`. */
function SessionCard({ session, todayMs, onOpen }) {
  const uses24HourClock = useDeviceStore((state) => state.uses24HourClock);
  const startText = formatSessionStart(session, todayMs, uses24HourClock);
  const outcome = SESSION_STATE_LABELS[session.state];
  const summary = formatSessionSummary(session);
  const buttonProps = onOpen && {
    'aria-label': [session.routineNameSnapshot, startText, outcome, summary].join(', '),
    onPress: () => onOpen(session),
  };

  return (
    <Card {...buttonProps}>
      <CardHeader title={session.routineNameSnapshot}>
        <AppText variant="secondary" color="textSecondary">
          {startText}
        </AppText>
      </CardHeader>
      <InsetPanel>
        <MaterialTile materialId={session.materialId} size={42} />
        <TextPair title={outcome} detail={summary} />
        {onOpen && <IconCircle icon={ChevronRightIcon} variant="quiet" size={18} iconSize={18} />}
      </InsetPanel>
    </Card>
  );
}

export default memo(SessionCard);
