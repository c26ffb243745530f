import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { Search } from '../../hooks/useSearch';
import {
  getFloatingStyle,
  maxWidths,
  radii,
  sizes,
  spacing,
  useStyles,
  type Palette,
} from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../icons/Icon';
import { ThemedInput } from './ThemedInput';

const MAX_SEARCH_LENGTH = 200;

interface SearchPillProps {
  /** Also the placeholder, unless the text is too large for it. */
  label: string;
  search: Search;
}

/** Fills the row that contains it. */
export function SearchPill({ label, search }: SearchPillProps): ReactNode {
  const styles = useStyles(createStyles);
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.pill}>
      <ThemedInput
        role="searchbox"
        aria-label={label}
        placeholder={hasLargeText ? 'Search' : label}
        value={search.text}
        onChangeText={search.setText}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={1.5}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, search.text === '' && styles.emptyInput]}
      />
      <View style={styles.searchIcon}>
        <Icon name="search-outline" color="muted" />
      </View>
      {search.text !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close"
            label="Clear search"
            onPress={() => search.setText('')}
          />
        </View>
      )}
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    pill: {
      ...getFloatingStyle(palette),
      flex: 1,
      maxWidth: maxWidths.sheet,
      height: sizes.floatingControl,
      justifyContent: 'center',
    },
    input: {
      flex: 1,
      paddingHorizontal: sizes.control,
      borderRadius: radii.pill,
    },
    emptyInput: { paddingRight: spacing.md },
    searchIcon: {
      position: 'absolute',
      left: spacing.lg,
      pointerEvents: 'none',
    },
    clearButton: { position: 'absolute', right: spacing.xs },
  });
}
