import { showToast } from '../store/toast';

export async function shareText(text: string): Promise<void> {
  // Closing the share sheet rejects, and is no failure.
  if (navigator.share) return navigator.share({ text }).catch(() => undefined);
  try {
    await navigator.clipboard.writeText(text);
    showToast('Copied, ready to paste');
  } catch {
    showToast('This browser would not copy it');
  }
}
