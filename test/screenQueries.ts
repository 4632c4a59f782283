import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { TestInstance } from 'test-renderer';

import { sortBy } from '../src/core/collections';

/** Returns the accessible names of the buttons that match `namePattern`, in display order. */
export function listButtonLabels(namePattern: RegExp): string[] {
  const buttons = screen.queryAllByRole('button', { name: namePattern });
  return sortBy(buttons, getTopOffset).map(getLabel);
}

/** Returns the accessible names of the options on screen, in display order. */
export function listOptionLabels(): string[] {
  return listButtonLabels(/^[A-D]\. /);
}

/** Returns the accessible names of the tiles on screen, in display order. */
export function readMatchingBoard() {
  return {
    termLabels: within(screen.getByLabelText('Terms')).getAllByRole('radio').map(getLabel),
    definitionLabels: within(screen.getByLabelText('Definitions'))
      .getAllByRole('button')
      .map(getLabel),
  };
}

/** FlashList recycles its cells, so only their `top` style gives their display order. */
function getTopOffset({ props, parent }: TestInstance): number {
  return (StyleSheet.flatten(props.style)?.top ?? 0) + (parent ? getTopOffset(parent) : 0);
}

function getLabel({ props }: TestInstance): string {
  return props['aria-label'] ?? props.accessibilityLabel;
}
