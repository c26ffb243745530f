import { useState, type ReactNode } from 'react';
import { Button } from '../../components/buttons/Button';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useSessionActions } from '../../context/SessionContext';

/** Returns to Welcome when the server or the keystore is permanently unavailable. */
export function ResetAppButton(): ReactNode {
  const { resetApp } = useSessionActions();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        label="Reset Tabard"
        variant="plain"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title="Reset Tabard?"
          message="This tablet loses its enrollment and anything not yet sent, and needs a new code to enroll again. Installed profiles stay. Your IT administrator still sees it until they retire it."
          confirmLabel="Reset"
          isDestructive
          onConfirm={resetApp}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
