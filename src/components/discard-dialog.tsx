import { ConfirmDialog } from './confirm-dialog';

interface DiscardDialogProps {
  isVisible: boolean;
  title?: string;
  message?: string;
  onDiscard(): void;
  onDismiss(): void;
}

export function DiscardDialog({
  title = 'Discard changes?',
  message = 'They haven’t been saved yet.',
  onDiscard,
  ...props
}: DiscardDialogProps) {
  return (
    <ConfirmDialog
      {...props}
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
    />
  );
}
