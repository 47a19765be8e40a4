import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStyles } from '../../hooks/useStyles';
import AppText from './AppText';
import Button from './Button';
import FixedText from './FixedText';
import IconButton from './IconButton';
import IconCircle from './IconCircle';
import { CloseIcon, InfoIcon } from './icons';

/** An inline note, announced when it appears. `isPinned` marks one outside a scroll view. */
export default function Notice({
  message,
  icon = InfoIcon,
  actionLabel,
  onAction,
  onDismiss,
  isPinned = false,
  style,
}) {
  const styles = useStyles(createStyles);
  const MessageText = isPinned ? FixedText : AppText;
  useAnnouncement(message);

  return (
    <View style={[styles.notice, !onDismiss && styles.paddedNotice, style]}>
      <IconCircle icon={icon} variant="soft" iconSize={19} />
      <View style={styles.content}>
        <MessageText
          variant="secondary"
          style={actionLabel ? styles.messageAboveAction : styles.message}
        >
          {message}
        </MessageText>
        {actionLabel ? <Button variant="text" label={actionLabel} onPress={onAction} /> : null}
      </View>
      {onDismiss && (
        <IconButton label="Dismiss" icon={CloseIcon} iconSize={18} onPress={onDismiss} />
      )}
    </View>
  );
}

function createStyles({ colors, radius, spacing }) {
  return StyleSheet.create({
    notice: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      borderRadius: radius.control,
      backgroundColor: colors.accentBackground,
    },
    paddedNotice: { paddingRight: spacing.gap },
    content: { flex: 1, alignItems: 'flex-start' },
    message: { maxWidth: '100%', paddingVertical: 12 },
    messageAboveAction: { maxWidth: '100%', paddingTop: 12 },
  });
}
