const DURATION_MS = 8000;

/** Shows what the phone's system UI would, e.g. a notification. */
export function showSystemToast(text: string, onPress?: () => void): void {
  const toast = document.createElement('button');
  toast.className = 'system-toast';
  toast.textContent = text;
  // System UI does not take the app's focus.
  toast.addEventListener('mousedown', event => event.preventDefault());
  toast.addEventListener('click', () => {
    toast.remove();
    onPress?.();
  });
  document.body.append(toast);
  setTimeout(() => toast.remove(), DURATION_MS);
}
