// A <dialog> traps the focus by itself.
import { type CSSProperties, type ReactElement, useCallback, useState } from 'react';

import { useTheme } from '@/hooks/use-theme';

import type { SheetModalProps } from './sheet-modal-props';

const FULL_WINDOW_STYLE: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  justifyContent: 'flex-end',
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  maxWidth: 'none',
  maxHeight: 'none',
  paddingInline: 0,
  paddingBottom: 0,
  border: 'none',
  outline: 'none',
};

/** Shows `children` at the bottom of the window, above a scrim. */
export function SheetModal({
  role,
  label,
  topOffset,
  onClose,
  children,
}: SheetModalProps): ReactElement {
  const { colors } = useTheme();
  const [isShown, setIsShown] = useState(false);
  const showDialog = useCallback((dialog: HTMLDialogElement) => {
    dialog.showModal();
    setIsShown(true);
    // Closing returns the focus to the control that opened the sheet.
    return () => dialog.close();
  }, []);

  return (
    <dialog
      ref={showDialog}
      role={role}
      aria-label={label}
      onCancel={(event) => {
        event.preventDefault();
        event.stopPropagation();
        onClose();
      }}
      style={{ ...FULL_WINDOW_STYLE, paddingTop: topOffset, backgroundColor: colors.scrim }}
    >
      <div style={{ position: 'absolute', inset: 0 }} onClick={onClose} />
      {/* `showModal` would take the focus from a field with `autoFocus`. */}
      {isShown ? children : null}
    </dialog>
  );
}
