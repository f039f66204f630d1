import type { Permission, Platform } from '../../platform';

interface SystemDialogTracker {
  /** The same platform, with its share sheet, file picker and permission prompts counted. */
  platform: Platform;
  isDialogOpen(): boolean;
}

export function trackSystemDialogs(platform: Platform): SystemDialogTracker {
  const { documentPicker, microphonePermission, pushService } = platform;
  let openDialogCount = 0;

  function trackDialog<Result>(dialogResult: Promise<Result>): Promise<Result> {
    openDialogCount += 1;
    return dialogResult.finally(() => (openDialogCount -= 1));
  }

  function trackPermission(permission: Permission): Permission {
    return { ...permission, request: () => trackDialog(permission.request()) };
  }

  return {
    isDialogOpen: () => openDialogCount > 0,
    platform: {
      ...platform,
      share: files => trackDialog(platform.share(files)),
      documentPicker: { pickDocument: () => trackDialog(documentPicker.pickDocument()) },
      microphonePermission: trackPermission(microphonePermission),
      pushService: { ...pushService, permission: trackPermission(pushService.permission) },
    },
  };
}
