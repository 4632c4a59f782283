import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { buildDrill } from '../../../test/builders/content';
import { createTestServices } from '../../../test/createTestServices';
import { renderApp } from '../../../test/renderApp';
import { startModeSession } from '../../../test/studyActions';
import { pressButton, pressRadio, pressSwitch, pressTab } from '../../../test/userActions';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../ui/theme/palettes';
import { TEXT_VARIANTS } from '../../ui/theme/tokens';

async function openSettings({ systemScheme = 'light', systemFontScale = 1 } = {}) {
  // React Native's Jest preset replaces useColorScheme with a mock function.
  jest.mocked(useColorScheme).mockReturnValue(systemScheme);
  const services = createTestServices();
  services.systemTextScale.setTextScale(systemFontScale);
  const app = await renderApp({ services, content: { drills: [buildDrill()] } });
  await pressTab('Settings');
  return app;
}

describe('the theme', () => {
  test('follows the system by default', async () => {
    await openSettings({ systemScheme: 'dark' });

    expect(screen.getByText('Theme')).toHaveStyle({ color: DARK_PALETTE.text });
  });

  test.each([
    ['Dark', 'light', DARK_PALETTE],
    ['Light', 'dark', LIGHT_PALETTE],
  ])('"%s" overrides a %s system', async (name, systemScheme, expectedPalette) => {
    await openSettings({ systemScheme });

    await pressRadio(name);

    expect(screen.getByText('Theme')).toHaveStyle({ color: expectedPalette.text });
  });
});

describe('the text size', () => {
  const baseFontSize = TEXT_VARIANTS.label.fontSize;

  test.each([
    ['85%', 0.85],
    ['130%', 1.3],
  ])('"%s" scales text by %d', async (name, expectedScale) => {
    await openSettings();

    await pressRadio(name);

    expect(screen.getByText('Text size')).toHaveStyle({ fontSize: baseFontSize * expectedScale });
  });

  test('multiplies the system text size', async () => {
    await openSettings({ systemFontScale: 2 });

    await pressRadio('85%');

    expect(screen.getByText('Text size')).toHaveStyle({ fontSize: baseFontSize * 1.7 });
  });
});

test.each(['Dark', '130%'])('the choice "%s" survives a relaunch', async (name) => {
  const { relaunchApp } = await openSettings();
  await pressRadio(name);

  await relaunchApp();
  await pressTab('Settings');

  expect(screen.getByRole('radio', { name })).toBeChecked();
});

describe('an answer with haptics turned off', () => {
  async function answerWithoutHaptics() {
    const { services } = await openSettings();
    // Testing Library's role query does not recognize the Android switch.
    await pressSwitch('Haptics');
    await startModeSession('True or false');
    await pressButton('True');
    return services.feedback;
  }

  test('plays no haptic', async () => {
    const { playHaptic } = await answerWithoutHaptics();

    expect(playHaptic).not.toHaveBeenCalled();
  });

  test('is still announced', async () => {
    const { announceMessage } = await answerWithoutHaptics();

    expect(announceMessage).toHaveBeenLastCalledWith('Correct. The statement is true.');
  });
});
