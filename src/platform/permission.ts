export interface Permission {
  /** Never prompts. */
  isGranted(): Promise<boolean>;
  /** Prompts if the system still allows it, and returns whether the permission is granted. */
  request(): Promise<boolean>;
  /** Opens the system settings page on which the user can grant the permission. */
  openSettings(): Promise<void>;
}
