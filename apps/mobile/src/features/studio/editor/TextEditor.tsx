import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { TextInput } from '../../../ui/TextInput';
import { colors, radii, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import type { TextItem } from '../edit-state';
import { type FontName, FONTS } from '../overlay/fonts';
import { FONT_SIZE_PX, TEXT_MAX_WIDTH_PX } from '../overlay/overlay-pictures';
import { ColorPicker, PercentRow, ScrollRow } from './PanelControls';

const FONT_NAMES = Object.keys(FONTS) as FontName[];
const MAX_TEXT_LENGTH = 500;

interface TextEditorProps {
  item: TextItem;
  /** Screen points per frame pixel. */
  viewScale: number;
  /** An item without text is deleted. */
  onChange: (item: TextItem) => void;
  onClose: () => void;
}

export function TextEditor({ item, viewScale, onChange, onClose }: TextEditorProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [areFontsLoaded] = useFonts(FONTS);
  const getFontStyle = (fontFamily: FontName) => areFontsLoaded && { fontFamily };

  function deleteText(): void {
    onChange({ ...item, text: '' });
    onClose();
  }

  const itemStyle = {
    width: TEXT_MAX_WIDTH_PX * viewScale,
    fontSize: FONT_SIZE_PX * viewScale,
    color: item.color,
    opacity: item.opacity,
  };
  return (
    <KeyboardAvoidingView aria-modal behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.editor}>
      <View style={[styles.header, { marginTop: insets.top }]}>
        <IconButton icon="trash" label="Delete text" isOverVideo onPress={deleteText} />
        <Button label="Done" onPress={onClose} />
      </View>
      <View style={styles.inputArea}>
        <TextInput
          aria-label="Your text"
          autoFocus
          multiline
          allowFontScaling={false}
          maxLength={MAX_TEXT_LENGTH}
          placeholder="Type something"
          value={item.text}
          onChangeText={(text) => onChange({ ...item, text })}
          style={[styles.input, itemStyle, getFontStyle(item.font)]}
        />
      </View>
      <View style={[styles.controls, { paddingBottom: insets.bottom }]}>
        <ScrollRow>
          {FONT_NAMES.map((font) => (
            <Touchable
              key={font}
              role="radio"
              aria-label={font}
              aria-checked={font === item.font}
              onPress={() => onChange({ ...item, font })}
              style={[styles.font, font === item.font && styles.selectedFont]}
            >
              <Text color={font === item.font ? 'accent' : 'text'} style={[styles.fontName, getFontStyle(font)]}>
                {font}
              </Text>
            </Touchable>
          ))}
        </ScrollRow>
        <ColorPicker color={item.color} onChange={(color) => onChange({ ...item, color })} />
        <PercentRow label="Opacity" value={item.opacity} onChange={(opacity) => onChange({ ...item, opacity })} />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  editor: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  header: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.sm },
  inputArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  input: { maxHeight: '100%', padding: 0, textAlign: 'center', outlineWidth: 0, outlineStyle: 'solid' },
  controls: { paddingTop: spacing.sm, backgroundColor: colors.background },
  font: { justifyContent: 'center', paddingHorizontal: spacing.md, borderRadius: radii.md },
  selectedFont: { backgroundColor: colors.surfaceRaised },
  fontName: { lineHeight: 30 },
});
