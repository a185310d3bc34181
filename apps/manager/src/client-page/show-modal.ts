/** A `dialog`'s ref: it is modal while mounted, and starts on its `data-first` control. */
export function showModal(dialog: HTMLDialogElement | null): () => void {
  dialog?.showModal();
  dialog?.querySelector<HTMLElement>('[data-first]')?.focus();
  // Closing it before it is taken away gives the focus back to where it was.
  return () => dialog?.close();
}
