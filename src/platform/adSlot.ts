export const AD_DESTINATIONS = ['reading', 'habits', 'reminders', 'report'] as const;

export type AdDestination = (typeof AD_DESTINATIONS)[number];

/** Text and an in-app destination. It has no URL, so it cannot load an image or a tracker. */
export interface AdCreative {
  headline: string;
  destination: AdDestination;
}

export interface AdSlot {
  /** Takes no arguments, so a creative cannot depend on the user. Null means none to show. */
  loadCreative(): Promise<AdCreative | null>;
}
