import type { FileChooser } from '@playwright/test';
import type { AppPage } from './app-page';

export type ChosenFiles = Parameters<FileChooser['setFiles']>[0];

/** Chooses a menu item that opens the file dialog, and answers the dialog with `files`. */
export async function chooseFiles(user: AppPage, menuItemName: string, files: ChosenFiles) {
  const [fileChooser] = await Promise.all([
    user.page.waitForEvent('filechooser'),
    user.chooseMenuItem(menuItemName),
  ]);
  await fileChooser.setFiles(files);
}

export async function attachFromPicker(
  user: AppPage,
  menuItemName: 'Photo or video' | 'File',
  files: ChosenFiles,
) {
  await user.getButton('Attach').click();
  await chooseFiles(user, menuItemName, files);
}

export function getTray({ page }: AppPage) {
  return page.getByRole('group', { name: 'Attachments' });
}
