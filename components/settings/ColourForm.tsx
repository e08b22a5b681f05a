import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';

import { radius, sizes, spacing } from '../../style/theme';
import { CIRCLE_COLOUR_PRESETS } from '../../style/waypointColours';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';
import { ColourSwatch } from './ColourSwatch';

interface ColourFormProps {
  initialColour: string;
  /** Receives #RRGGBB in upper case. */
  onSave: (colour: string) => void;
}

function parseHexColour(text: string): string | null {
  const digits = /^#?([0-9A-F]{6})$/.exec(text.trim().toUpperCase())?.[1];
  return digits ? `#${digits}` : null;
}

export function ColourForm({ initialColour, onSave }: ColourFormProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialColour);
  const [colour, setColour] = useState(initialColour);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isValid = parseHexColour(text) !== null;

  function changeText(newText: string): void {
    setText(newText);
    setColour(parseHexColour(newText) ?? colour);
  }

  return (
    <>
      <ColorPicker
        value={colour}
        onCompleteJS={({ hex }) => changeText(hex.slice(0, 7).toUpperCase())}
        boundedThumb
        sliderThickness={32}
        thumbSize={32}
        style={styles.picker}
      >
        <Panel1 accessibilityLabel={t('settings.circles.shade')} style={styles.panel} />
        <HueSlider accessibilityLabel={t('settings.circles.hue')} style={styles.hue} />
      </ColorPicker>
      <View role="radiogroup" style={styles.presets}>
        {CIRCLE_COLOUR_PRESETS.map((preset) => (
          <Touchable
            key={preset.name}
            role="radio"
            aria-label={t(`settings.circles.presets.${preset.name}`)}
            aria-checked={preset.colour === colour}
            onPress={() => changeText(preset.colour)}
          >
            <ColourSwatch
              colour={preset.colour}
              size={sizes.touchTarget}
              isSelected={preset.colour === colour}
            />
          </Touchable>
        ))}
      </View>
      <TextField
        label={t('settings.circles.hexCode')}
        value={text}
        onChangeText={changeText}
        error={isSubmitted && !isValid ? t('settings.circles.invalidHexCode') : null}
        isMonospace
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button
        title={t('common.actions.save')}
        onPress={() => (isValid ? onSave(colour) : setIsSubmitted(true))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.lg },
  panel: { height: 160, borderRadius: radius.card },
  hue: { borderRadius: radius.sheet },
  presets: { flexDirection: 'row', justifyContent: 'space-between' },
});
