import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Column } from '../Stack';
import { getOutlinedStyle } from '../theme/outlinedStyle';
import { useAppTheme } from '../theme/theme';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../theme/tokens';
import { Touchable } from '../Touchable';

const OPTION_APPEARANCES = {
  open: { tone: undefined, icon: undefined, textColor: 'text' },
  selected: { tone: 'primary', icon: undefined, textColor: 'text' },
  struck: {
    tone: undefined,
    icon: undefined,
    textColor: 'secondaryText',
  },
  correct: { tone: 'success', icon: 'check', textColor: 'text' },
  wrong: { tone: 'error', icon: 'close', textColor: 'text' },
  unselected: { tone: undefined, icon: undefined, textColor: 'secondaryText' },
} as const;

export type OptionStatus = keyof typeof OPTION_APPEARANCES;

interface OptionDescription {
  letter: string;
  text: string;
  status: OptionStatus;
  note?: { title: string; text: string };
}

/** The handlers take `optionIndex`, so that all rows share them and an unchanged row does not render. */
interface OptionRowProps extends OptionDescription {
  optionIndex: number;
  onSelect?: (optionIndex: number) => void;
  /** Makes the option a changeable exam choice, with a button that strikes it out. */
  onToggleStrike?: (optionIndex: number) => void;
}

/** Keeps the visible text in one piece, for voice control. */
function describeOption({ letter, text, status, note }: OptionDescription): string {
  const visibleText = note ? `${text}. ${note.title} ${note.text}` : text;
  if (status === 'correct') return `${letter}. Correct answer: ${visibleText}`;
  if (status === 'wrong') return `${letter}. Wrong answer: ${visibleText}`;
  return `${letter}. ${visibleText}${status === 'struck' ? ', struck out' : ''}`;
}

export function OptionRow({
  letter,
  text,
  status,
  note,
  optionIndex,
  onSelect,
  onToggleStrike,
}: OptionRowProps): ReactNode {
  const { palette, hasLargeText } = useAppTheme();
  const { tone, icon, textColor } = OPTION_APPEARANCES[status];
  const radioProps =
    onToggleStrike && ({ role: 'radio', 'aria-checked': status === 'selected' } as const);
  return (
    <View style={[styles.frame, getOutlinedStyle(palette, tone)]}>
      <Touchable
        {...radioProps}
        aria-label={describeOption({ letter, text, status, note })}
        onPress={onSelect && (() => onSelect(optionIndex))}
        style={[
          styles.option,
          !hasLargeText && styles.horizontal,
          onToggleStrike && !hasLargeText && styles.besideStrike,
        ]}
      >
        <View style={[styles.marker, { backgroundColor: palette[tone ?? 'background'] }]}>
          {icon ? (
            <Icon name={icon} color="onTone" size={18} />
          ) : (
            <AppText variant="toolbar" color={tone ? 'onTone' : 'secondaryText'}>
              {letter}
            </AppText>
          )}
        </View>
        <Column gap="xs" isFlexible={!hasLargeText}>
          <AppText color={textColor} style={status === 'struck' && styles.struckText}>
            {text}
          </AppText>
          {note && (
            <AppText variant="secondary" color={tone}>
              <AppText variant="label" color={tone}>
                {note.title}
              </AppText>{' '}
              {note.text}
            </AppText>
          )}
        </Column>
      </Touchable>
      {onToggleStrike && status !== 'selected' && (
        <View style={[styles.strike, hasLargeText && styles.topStrike]}>
          <IconButton
            icon={status === 'struck' ? 'undo' : 'format-strikethrough-variant'}
            label={`${status === 'struck' ? 'Restore' : 'Strike out'} option ${letter}`}
            color="secondaryText"
            onPress={() => onToggleStrike(optionIndex)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', overflow: 'hidden' },
  option: { minHeight: BUTTON_HEIGHT, gap: SPACING.md, padding: SPACING.md },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  besideStrike: { paddingRight: 44 },
  marker: {
    width: 28,
    height: 28,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  struckText: { textDecorationLine: 'line-through' },
  strike: { position: 'absolute', right: 0 },
  topStrike: { top: 0 },
});
