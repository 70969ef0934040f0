import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider as JotaiProvider } from 'jotai';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { ConfirmDialog } from '../../src/components/ConfirmDialog';
import { ErrorState } from '../../src/components/ErrorState';
import { RichText } from '../../src/components/RichText';
import { ToastHost } from '../../src/components/ToastHost';
import { AppError } from '../../src/core/errors';
import { createTranslator } from '../../src/core/i18n/createTranslator';
import { ServicesContext } from '../../src/hooks/useServices';
import { useToast } from '../../src/hooks/useToast';
import { ThemeProvider } from '../../src/theme';
import { createTestServices } from '../support/testServices';

function renderThemed(element: ReactElement) {
  render(
    <JotaiProvider>
      <I18nextProvider i18n={createTranslator()}>
        <ThemeProvider appearance="light">{element}</ThemeProvider>
      </I18nextProvider>
    </JotaiProvider>,
  );
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

describe('Banner', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  beforeEach(() => announce.mockClear());

  it('announces an error to VoiceOver', () => {
    renderThemed(<Banner tone="error" icon="alert" text="Not saved yet" />);

    expect(announce).toHaveBeenCalledWith('Not saved yet');
  });

  it('does not interrupt VoiceOver for a note', () => {
    renderThemed(<Banner icon="cloud" text="Sync off" />);

    expect(announce).not.toHaveBeenCalled();
  });
});

describe('Button', () => {
  it('ignores a press while it is busy', () => {
    const onPress = jest.fn();
    renderThemed(<Button label="Buy" isBusy onPress={onPress} />);

    pressButton('Buy');

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('ErrorState', () => {
  it('never shows the technical message', () => {
    renderThemed(<ErrorState error={new Error('ENOENT')} onRetry={jest.fn()} />);

    expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  });
});

describe('RichText', () => {
  it('combines all four marks', () => {
    renderThemed(
      <RichText
        runs={[
          { text: 'a', marks: [] },
          { text: 'all', marks: ['bold', 'italic', 'underline', 'strike'] },
        ]}
      />,
    );

    expect(screen.getByText('all')).toHaveStyle({
      fontWeight: '700',
      fontStyle: 'italic',
      textDecorationLine: 'underline line-through',
    });
  });
});

describe('ConfirmDialog', () => {
  // Stops the opening animation, whose next frame would render outside `act`.
  afterEach(() => screen.unmount());

  it('is cancelled by the escape gesture of VoiceOver', () => {
    const onCancel = jest.fn();
    renderThemed(
      <ConfirmDialog
        visible
        title="Delete?"
        confirmLabel="Delete"
        onConfirm={jest.fn()}
        onCancel={onCancel}
      />,
    );

    fireEvent(screen.getByText('Delete?'), 'accessibilityEscape');

    expect(onCancel).toHaveBeenCalled();
  });

  it('cannot be cancelled while it is busy', () => {
    const onCancel = jest.fn();
    renderThemed(
      <ConfirmDialog
        visible
        isBusy
        title="Delete?"
        confirmLabel="Delete"
        onConfirm={jest.fn()}
        onCancel={onCancel}
      />,
    );

    pressButton('Cancel');
    fireEvent(screen.getByText('Delete?'), 'requestClose');

    expect(onCancel).not.toHaveBeenCalled();
  });
});

describe('toast', () => {
  function FailingButton() {
    const { showError } = useToast();
    return <Button label="Save" onPress={() => showError(new AppError('ENTRY_LOCKED', 'late'))} />;
  }

  async function renderToastHost() {
    const services = await createTestServices();
    renderThemed(
      <ServicesContext value={services}>
        <FailingButton />
        <ToastHost />
      </ServicesContext>,
    );
    return services;
  }

  it('disappears after three seconds', async () => {
    const { clock } = await renderToastHost();
    pressButton('Save');
    expect(screen.getByText('Locked.')).toBeOnTheScreen();

    act(() => clock.advanceTime(3000));

    expect(screen.queryByText('Locked.')).not.toBeOnTheScreen();
  });

  it('restarts its timeout when the same text is shown again', async () => {
    const { clock } = await renderToastHost();
    pressButton('Save');
    act(() => clock.advanceTime(2000));

    pressButton('Save');
    act(() => clock.advanceTime(2000));

    expect(screen.getByText('Locked.')).toBeOnTheScreen();
  });
});
