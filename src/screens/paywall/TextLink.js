import { StyleSheet } from 'react-native';

import { AppText, Touchable } from '../../components/ui';
import { useStyles } from '../../hooks/useStyles';

/** The largest text scale at which "Restore" fits beside the header's title. */
const MAX_FONT_SCALE = 1.15;

export default function TextLink({ label, ...touchableProps }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable style={styles.link} {...touchableProps}>
      <AppText variant="secondaryStrong" color="link" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

function createStyles({ touchTarget }) {
  return StyleSheet.create({
    link: { minWidth: 68, minHeight: touchTarget, alignItems: 'center', justifyContent: 'center' },
  });
}
