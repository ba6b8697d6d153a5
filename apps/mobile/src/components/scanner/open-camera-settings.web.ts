import { askToConfirm } from '@/components/ui/confirm';

/** A page cannot open the browser's settings, so it says where they are. */
export async function openCameraSettings(retry: () => void): Promise<void> {
  const allowed = await askToConfirm({
    title: 'Allow the camera in your browser',
    message:
      'Select the icon to the left of the address, open the settings for this site, and set Camera to Allow.',
    yes: 'Done',
  });
  if (allowed) retry();
}
