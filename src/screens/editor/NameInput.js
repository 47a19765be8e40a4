import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../components/ui';
import { MAX_NAME_LENGTH, normalizeName, truncateName } from '../../domain/names';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';

const LIMIT_NOTE = `Names hold up to ${MAX_NAME_LENGTH} characters.`;

/**
 * Reports a valid name on every keystroke. While the field is blank it reports, and shows as its
 * placeholder, the name from before the edit. `isNew` opens it focused and empty.
 */
export default function NameInput({ label, name, isNew = false, isFilled = false, onChangeName }) {
  const styles = useStyles(createStyles);
  const { colors, colorScheme, maxFontScale } = useTheme();
  // null while the field is not being edited.
  const [edit, setEdit] = useState(isNew ? { text: '', initialName: name } : null);
  useAnnouncement(edit?.isTruncated && LIMIT_NOTE);

  function handleChangeText(typedText) {
    const initialName = edit?.initialName ?? name;
    const text = truncateName(typedText.trimStart());
    setEdit({ text, initialName, isTruncated: text.trim() !== typedText.trim() });

    const validName = normalizeName(text) || initialName;
    if (validName !== name) onChangeName(validName);
  }

  return (
    <View style={styles.container}>
      <TextInput
        aria-label={label}
        value={edit?.text ?? name}
        placeholder={name}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={maxFontScale.content}
        autoFocus={isNew}
        autoComplete="off"
        enterKeyHint="done"
        onFocus={() => setEdit(edit ?? { text: name, initialName: name })}
        onChangeText={handleChangeText}
        onBlur={() => setEdit(null)}
        style={[styles.input, isFilled && styles.filledInput, edit && styles.focusedInput]}
      />
      {edit?.isTruncated && (
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {LIMIT_NOTE}
        </AppText>
      )}
    </View>
  );
}

function createStyles({ colors, fonts, radius, touchTarget, typography }) {
  return StyleSheet.create({
    container: { flexGrow: 1, flexShrink: 1 },
    input: {
      minHeight: touchTarget,
      paddingHorizontal: 6,
      paddingVertical: 0,
      borderWidth: 1.5,
      borderColor: 'transparent',
      borderRadius: radius.inset,
      outlineWidth: 0,
      outlineStyle: 'solid',
      fontFamily: fonts.semiBold,
      fontSize: typography.body.fontSize,
      color: colors.text,
    },
    filledInput: {
      minHeight: 48,
      paddingHorizontal: 14,
      borderRadius: radius.control,
      backgroundColor: colors.inputBackground,
    },
    focusedInput: { borderColor: colors.link },
    note: { paddingHorizontal: 8, paddingTop: 4 },
  });
}
