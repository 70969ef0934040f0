import { type ReactElement, useState } from 'react';

interface PanelButtonProps {
  label: string;
  /** The button stays disabled until a returned promise settles, and shows a rejection. */
  onClick: () => unknown;
  disabled?: boolean;
}

export function PanelButton({ label, onClick, disabled = false }: PanelButtonProps): ReactElement {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function handleClick(): Promise<void> {
    setIsPending(true);
    setErrorMessage(null);
    try {
      await onClick();
    } catch (error) {
      setErrorMessage(String(error));
    } finally {
      setIsPending(false);
    }
  }

  return (
    <>
      <button type="button" disabled={disabled || isPending} onClick={handleClick}>
        {label}
      </button>
      {errorMessage && <span role="alert">{errorMessage}</span>}
    </>
  );
}
