import { useBeforeUnload, useBlocker } from "react-router";

import { Button, Dialog, DialogFooter } from "@/components/ui";

export function DiscardDialog({
  onDiscard,
  onClose,
}: {
  onDiscard: () => void;
  onClose: () => void;
}) {
  return (
    <Dialog
      title="Discard your changes?"
      description="What you entered has not been saved."
      onClose={onClose}
    >
      <DialogFooter>
        <Button variant="outline" onClick={onClose}>
          Keep editing
        </Button>
        <Button variant="danger" onClick={onDiscard}>
          Discard
        </Button>
      </DialogFooter>
    </Dialog>
  );
}

function requestUnloadConfirmation(event: BeforeUnloadEvent) {
  event.preventDefault();
}

/** While mounted, asks before a navigation, a reload or closing the tab. */
export function NavigationGuard() {
  const blocker = useBlocker(true);
  useBeforeUnload(requestUnloadConfirmation);
  if (blocker.state !== "blocked") return null;
  return <DiscardDialog onDiscard={() => blocker.proceed()} onClose={() => blocker.reset()} />;
}
