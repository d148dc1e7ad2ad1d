import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './button';

describe('Button', () => {
  it('ignores a second press while the first is pending', () => {
    const onPress = jest.fn(() => new Promise(() => undefined));
    render(<Button label="Save" onPress={onPress} />);

    fireEvent.press(screen.getByRole('button'));
    fireEvent.press(screen.getByRole('button'));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('accepts another press once the first has settled', async () => {
    const onPress = jest.fn(async () => undefined);
    render(<Button label="Save" onPress={onPress} />);

    await act(async () => fireEvent.press(screen.getByRole('button')));
    fireEvent.press(screen.getByRole('button'));

    expect(onPress).toHaveBeenCalledTimes(2);
  });
});
