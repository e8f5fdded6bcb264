import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use, useEffect } from 'react';
import { Modal } from 'react-native';

import { SheetContent, type SheetProps } from './SheetContent';

/** A modal bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const navigation = use(NavigationContext);
  // A link or a reminder can open another screen, which the sheet would cover.
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <SheetContent title={title} onClose={onClose}>
        {children}
      </SheetContent>
    </Modal>
  );
}
