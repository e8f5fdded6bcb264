import type { ReactNode } from 'react';

import { Button } from '@/src/components/ui/Button';
import { deleteAllData } from '@/src/store/delete-all-data';
import { useDialogStore } from '@/src/store/dialog-store';
import { useServices } from '@/src/store/services-context';

export function DeleteDataButton(): ReactNode {
  const services = useServices();
  const { showDialog, showError } = useDialogStore((state) => state);
  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      title: 'Delete all data?',
      message:
        'Every scan, snapshot, digest and setting is deleted from this phone, with your Home Assistant token. This cannot be undone. Your home and any subscription are not affected.',
      choices: [
        { label: 'Keep my data', value: false },
        { label: 'Delete everything', value: true, weight: 'destructive' },
      ],
    });
    if (isConfirmed) await deleteAllData(services);
  };
  return (
    <Button
      label="Delete all data"
      icon="trash-2"
      weight="destructive"
      onPress={() => void confirmDeletion().catch(showError)}
    />
  );
}
