import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { MAX_QUERY_LENGTH } from '../../core/search/searchIndex';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { getFontStyle, useAppTheme } from '../theme/theme';
import { FONT_FAMILIES, MIN_TARGET_SIZE } from '../theme/tokens';
import { getOutlinedStyle } from './choice';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps): ReactNode {
  const { palette, textScale, hasLargeText, dark } = useAppTheme();
  return (
    <Searchbar
      role="searchbox"
      aria-label={label}
      placeholder={hasLargeText ? 'Search' : label}
      value={query}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      autoCorrect={false}
      autoCapitalize="none"
      allowFontScaling={false}
      keyboardAppearance={dark ? 'dark' : 'light'}
      icon={() => <Icon name="magnify" color="secondaryText" size={24} />}
      // Paper's own clear button is under 48 dp, and screen readers find it while it is invisible.
      right={() =>
        query !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="secondaryText"
            onPress={() => onChange('')}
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
