import type { Locator, Page } from '@playwright/test';

export function getReminderSwitch(page: Page): Locator {
  return page.getByRole('switch', { name: 'Remind me to check in' });
}

export async function setNotificationPermission(
  page: Page,
  status: 'granted' | 'denied',
): Promise<void> {
  await page.evaluate(status => {
    window.previewControls.pushService.permission.status = status;
  }, status);
}
