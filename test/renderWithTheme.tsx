import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { ThemeProvider } from '../src/app/ThemeProvider';

/** Renders `element` in the light theme, without the store or the navigator. */
export async function renderWithTheme(element: ReactElement, textScale = 1) {
  await render(
    <ThemeProvider theme="light" textScale={textScale}>
      {element}
    </ThemeProvider>,
  );
}
