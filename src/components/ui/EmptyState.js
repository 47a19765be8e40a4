import { Image, StyleSheet, View } from 'react-native';

import { EMPTY_STATE_IMAGES } from '../../assets/tiles';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import AppText from './AppText';

/** A glass of water over a title and a message. `children` are the buttons. */
export default function EmptyState({ title, message, children }) {
  const styles = useStyles(createStyles);
  const { colorScheme } = useTheme();

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.glass}>
        <Image source={EMPTY_STATE_IMAGES[colorScheme]} style={styles.image} />
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

function createStyles({ colors }) {
  return StyleSheet.create({
    container: { flexGrow: 1, justifyContent: 'center', gap: 8, paddingHorizontal: 16 },
    glass: {
      width: 114,
      height: 152,
      alignSelf: 'center',
      overflow: 'hidden',
      marginBottom: 16,
      borderWidth: 2,
      borderColor: colors.border,
      borderRadius: 18,
      borderBottomLeftRadius: 42,
      borderBottomRightRadius: 42,
    },
    image: { width: '100%', height: '100%' },
    message: { marginBottom: 16 },
  });
}
