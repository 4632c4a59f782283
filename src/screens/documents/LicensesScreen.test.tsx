import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { pressButton, pressTab } from '../../../test/userActions';

test('shows the license text of a bundled font', async () => {
  await renderApp();
  await pressTab('Settings');
  await pressButton('Licenses');

  await pressButton(/^@expo-google-fonts\/inter/);

  expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
});
