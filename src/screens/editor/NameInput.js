import { useImperativeHandle, useRef, useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../components/ui';
import { MAX_NAME_LENGTH, normalizeName, truncateName } from '../../domain/names';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';

const LIMIT_NOTE = `Names hold up to ${MAX_NAME_LENGTH} characters.`;

/**
 * Reports a valid name on every keystroke. While the field is blank it reports, and shows as its
 * placeholder, the name from before the edit. Focus empties a field that holds `defaultName`.
 */
export default function NameInput({
  label,
  name,
  defaultName,
  autoFocus = false,
  isFilled = false,
  onChangeName,
  ref,
}) {
  const styles = useStyles(createStyles);
  const { colors, colorScheme, maxFontScale } = useTheme();
  const initialEdit = { text: name === defaultName ? '' : name, initialName: name };
  // null while the field is not being edited.
  const [edit, setEdit] = useState(autoFocus ? initialEdit : null);
  const textStyle = [styles.text, isFilled && styles.filledText];
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current);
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
      <View style={[styles.frame, isFilled && styles.filledFrame, edit && styles.focusedFrame]}>
        {/* An invisible copy of the text sizes the frame, so that a long name wraps. */}
        <AppText aria-hidden style={[textStyle, styles.sizingText]}>
          {edit?.text || name}
        </AppText>
        <TextInput
          ref={inputRef}
          aria-label={label}
          value={edit?.text ?? name}
          placeholder={name}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={maxFontScale.content}
          autoFocus={autoFocus}
          autoComplete="off"
          enterKeyHint="done"
          multiline
          blurOnSubmit
          scrollEnabled={false}
          onFocus={() => setEdit(initialEdit)}
          onChangeText={handleChangeText}
          onSubmitEditing={() => Keyboard.dismiss()}
          onBlur={() => setEdit(null)}
          style={[StyleSheet.absoluteFill, textStyle, styles.input]}
        />
        {/* Android's text field cancels gestures that start on it, such as swipe to delete. */}
        {Platform.OS === 'android' && !edit && (
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={() => inputRef.current.focus()}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {edit?.isTruncated && (
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {LIMIT_NOTE}
        </AppText>
      )}
    </View>
  );
}

function createStyles({ colors, radius, typography }) {
  return StyleSheet.create({
    container: { flexGrow: 1, flexShrink: 1 },
    frame: { borderWidth: 1.5, borderColor: 'transparent', borderRadius: radius.inset },
    filledFrame: { borderRadius: radius.control, backgroundColor: colors.inputBackground },
    focusedFrame: { borderColor: colors.link },
    text: { ...typography.bodyStrong, paddingHorizontal: 6, paddingTop: 11, paddingBottom: 11 },
    filledText: { paddingHorizontal: 14 },
    sizingText: { opacity: 0 },
    input: { overflow: 'hidden', outlineWidth: 0, outlineStyle: 'solid', color: colors.text },
    note: { paddingHorizontal: 8, paddingTop: 4 },
  });
}
