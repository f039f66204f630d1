import type { AreaId } from '../domain/areas';

export const areaIcons = {
  sleep: 'moon-waning-crescent',
  mood: 'white-balance-sunny',
  energyBalance: 'lightning-bolt',
  calm: 'waves',
  focus: 'target',
  connection: 'account-heart',
  positiveMoments: 'creation',
} as const satisfies Record<AreaId, string>;
