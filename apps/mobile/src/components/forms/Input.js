import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, inks } from '../../styles/colors';
import { radii } from '../../styles/metrics';

/** The box that text is typed in, with room for something `before` and `after` the text. */
export default function Input({ before, after, invalid, onBlur, style, ...rest }) {
  const [focused, setFocused] = useState(false);
  const edge = invalid ? inks.bad : focused ? colors.accentBright : colors.fieldEdge;
  return (
    <View style={[styles.box, { borderColor: edge }, after && styles.boxWithButton]}>
      {before}
      <TextInput
        aria-invalid={invalid}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={inks.faint}
        selectionColor={colors.accent}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.text, style]}
        {...rest}
      />
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: radii.field,
    backgroundColor: colors.panel,
  },
  boxWithButton: { paddingRight: 4 },
  // The box's own edge shows focus, so the browser's ring is left off.
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    fontSize: 16,
    color: inks.plain,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
