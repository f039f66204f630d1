import { z } from 'zod';

import { INTERNATIONAL_REGION } from './regions';

const supportResourceSchema = z.object({
  id: z.string(),
  region: z.string(),
  name: z.string(),
  description: z.string(),
  actionType: z.enum(['call', 'text', 'web']),
  actionValue: z.string(),
  textKeyword: z.string().nullish(),
  sortOrder: z.number(),
});

export const supportDirectorySchema = z.object({
  emergencyNumbers: z.record(z.string(), z.string()),
  // An unseeded server's empty list must not replace the copy on the phone.
  resources: z.array(supportResourceSchema).min(1),
});

export type SupportResource = z.infer<typeof supportResourceSchema>;
export type SupportDirectory = z.infer<typeof supportDirectorySchema>;
export type SupportAction = Pick<SupportResource, 'actionType' | 'actionValue' | 'textKeyword'>;

export interface RegionSupport {
  emergencyNumber: string | null;
  localResources: SupportResource[];
  internationalResources: SupportResource[];
}

export function selectRegionSupport(directory: SupportDirectory, region: string): RegionSupport {
  const listResources = (code: string): SupportResource[] =>
    directory.resources
      .filter(resource => resource.region === code)
      .sort((first, second) => first.sortOrder - second.sortOrder);

  return {
    emergencyNumber: directory.emergencyNumbers[region] ?? null,
    localResources: region === INTERNATIONAL_REGION ? [] : listResources(region),
    internationalResources: listResources(INTERNATIONAL_REGION),
  };
}

export function formatActionLabel({ actionType, actionValue, textKeyword }: SupportAction): string {
  switch (actionType) {
    case 'call':
      return `Call ${actionValue}`;
    case 'text':
      return textKeyword ? `Text ${textKeyword} to ${actionValue}` : `Text ${actionValue}`;
    case 'web':
      return 'Open website';
  }
}

/** iOS separates an `sms:` URL's body with `&`, Android with `?`. */
export function buildActionUrl(action: SupportAction, operatingSystem: string): string {
  const { actionType, actionValue, textKeyword } = action;
  const digits = actionValue.replaceAll(' ', '');
  switch (actionType) {
    case 'call':
      return `tel:${digits}`;
    case 'text': {
      const separator = operatingSystem === 'ios' ? '&' : '?';
      const body = textKeyword ? `${separator}body=${encodeURIComponent(textKeyword)}` : '';
      return `sms:${digits}${body}`;
    }
    case 'web':
      return actionValue;
  }
}
