import type { ReactNode } from 'react';

export interface SheetModalProps {
  role: 'dialog' | 'alertdialog';
  label: string;
  /** The height that stays uncovered above the tallest sheet. */
  topOffset: number;
  onClose: () => void;
  children: ReactNode;
}
