/** The system prompt for biometrics or the device passcode, used by the app lock. */
export interface DeviceAuthenticator {
  /** Returns whether the prompt can be shown. It needs a device passcode, and Android 11 or later. */
  isAvailable(): Promise<boolean>;
  /**
   * Shows the prompt, and returns false if it is cancelled or fails. The prompt itself makes the
   * app `inactive` on iOS and can make it `background` on Android: do not lock again meanwhile.
   */
  authenticate(promptTitle: string): Promise<boolean>;
  /** Hides the app's content in the app switcher. Call it on each launch. */
  setPreviewHidden(isHidden: boolean): void;
}
