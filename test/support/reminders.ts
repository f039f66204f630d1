import type { Locator, Page } from '@playwright/test';

export function getReminderSwitch(page: Page): Locator {
  return page.getByRole('switch', { name: 'Remind me to check in' });
}

export async function openReminders(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Me' }).click();
  await page.getByRole('button', { name: /^Reminders/ }).click();
}

export async function setNotificationPermission(
  page: Page,
  status: 'granted' | 'denied',
): Promise<void> {
  await page.evaluate(status => {
    window.previewControls.pushService.permission.status = status;
  }, status);
}
