import { startTransition, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { MAX_QUERY_LENGTH } from '../../core/search/searchIndex';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { getOutlinedStyle } from '../theme/outlinedStyle';
import { getFontStyle, useAppTheme } from '../theme/theme';
import { FONT_FAMILIES, MIN_TARGET_SIZE } from '../theme/tokens';

interface SearchFieldProps {
  label: string;
  /** Runs as a transition, so that a keystroke paints before its results do. */
  onSearch: (query: string) => void;
}

export function SearchField({ label, onSearch }: SearchFieldProps): ReactNode {
  const [text, setText] = useState('');
  const { palette, textScale, hasLargeText, isDark } = useAppTheme();

  function handleTextChange(nextText: string): void {
    setText(nextText);
    startTransition(() => onSearch(nextText.trim()));
  }

  return (
    <Searchbar
      role="searchbox"
      aria-label={label}
      placeholder={hasLargeText ? 'Search' : label}
      value={text}
      onChangeText={handleTextChange}
      maxLength={MAX_QUERY_LENGTH}
      autoCorrect={false}
      autoCapitalize="none"
      allowFontScaling={false}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      icon={() => <Icon name="magnify" color="secondaryText" size={24} />}
      // Paper's own clear button is under 48 dp, and screen readers find it while it is invisible.
      right={() =>
        text !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="secondaryText"
            onPress={() => handleTextChange('')}
          />
        )
      }
      placeholderTextColor={palette.secondaryText}
      style={getOutlinedStyle(palette, undefined)}
      inputStyle={[
        styles.input,
        { color: palette.text, fontSize: getFontStyle('button', textScale).fontSize },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TARGET_SIZE, fontFamily: FONT_FAMILIES.regular },
});
