import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { createI18n } from '@/locales/create-i18n';

import { Sheet } from './sheet';
import { SheetStack } from './sheet-stack';
import { Text } from './text';

const i18n = createI18n('en');

function ScreenWithSheet({ isOpen }: { isOpen: boolean }) {
  return (
    <I18nextProvider i18n={i18n}>
      <SheetStack>
        <Text>Screen</Text>
        <Sheet isOpen={isOpen} onClose={jest.fn()} title="Title">
          <Text>Content</Text>
        </Sheet>
      </SheetStack>
    </I18nextProvider>
  );
}

describe('Sheet on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('hides the screen from TalkBack while it is open', () => {
    render(<ScreenWithSheet isOpen />);

    expect(screen.queryByText('Screen')).toBeNull();
  });

  it('returns the screen to TalkBack when it closes', () => {
    render(<ScreenWithSheet isOpen />);

    screen.rerender(<ScreenWithSheet isOpen={false} />);

    expect(screen.getByText('Screen')).toBeOnTheScreen();
  });
});
