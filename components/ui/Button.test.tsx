import { screen, userEvent } from '@testing-library/react-native';

import { renderWithTheme } from '@/tests/support/renderWithTheme';

import { Button } from './Button';

test('a button calls onPress', async () => {
  const onPress = jest.fn();
  renderWithTheme(<Button label="Go" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Go' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  renderWithTheme(<Button label="Go" isLoading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Go' }));

  expect(onPress).not.toHaveBeenCalled();
});
