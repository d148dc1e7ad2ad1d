import { render, screen } from '@testing-library/react-native';

import { Text } from './text';

describe('Text', () => {
  it('sets only the Hangul of a mixed text in Gothic A1', () => {
    render(<Text variant="strong">100,000원</Text>);

    expect(screen.getByText('100,000원')).toHaveStyle({ fontFamily: 'Quicksand_700Bold' });
    expect(screen.getByText('원')).toHaveStyle({ fontFamily: 'GothicA1_700Bold' });
  });

  it('passes aria-live to the native live region', () => {
    render(<Text aria-live="polite">2 of 3</Text>);

    expect(screen.getByText('2 of 3')).toHaveProp('accessibilityLiveRegion', 'polite');
  });
});
