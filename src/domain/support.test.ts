import { buildActionUrl, formatActionLabel, selectRegionSupport } from './support';
import type { SupportAction, SupportResource } from './support';

function buildResource(region: string, sortOrder: number): SupportResource {
  const id = `${region}${sortOrder}`;
  return { id, region, sortOrder, name: id, description: '', actionType: 'call', actionValue: '1' };
}

const [usSecond, usFirst, british, international] = [
  buildResource('US', 2),
  buildResource('US', 1),
  buildResource('GB', 1),
  buildResource('ZZ', 1),
];
const directory = {
  emergencyNumbers: { US: '911' },
  resources: [usSecond, usFirst, british, international],
};

test('a listed region has its number, its resources in order and the directories', () => {
  expect(selectRegionSupport(directory, 'US')).toEqual({
    emergencyNumber: '911',
    localResources: [usFirst, usSecond],
    internationalResources: [international],
  });
});

test.each(['IS', 'ZZ'])('region %s has only the directories', region => {
  expect(selectRegionSupport(directory, region)).toEqual({
    emergencyNumber: null,
    localResources: [],
    internationalResources: [international],
  });
});

test.each<[SupportAction, string, string]>([
  [{ actionType: 'call', actionValue: '000' }, 'Call 000', 'tel:000'],
  [{ actionType: 'text', actionValue: '988', textKeyword: null }, 'Text 988', 'sms:988'],
  [{ actionType: 'call', actionValue: '0800 1111' }, 'Call 0800 1111', 'tel:08001111'],
  [{ actionType: 'text', actionValue: '+61 477' }, 'Text +61 477', 'sms:+61477'],
  [{ actionType: 'web', actionValue: 'https://a.test' }, 'Open website', 'https://a.test'],
])('the action %j has a label and a URL', (action, expectedLabel, expectedUrl) => {
  expect(formatActionLabel(action)).toBe(expectedLabel);
  expect(buildActionUrl(action, 'android')).toBe(expectedUrl);
});

test.each([
  ['ios', 'sms:123&body=A%20%26%20B'],
  ['android', 'sms:123?body=A%20%26%20B'],
])('a text keyword is encoded after the %s separator', (operatingSystem, expectedUrl) => {
  const action: SupportAction = { actionType: 'text', actionValue: '123', textKeyword: 'A & B' };

  expect(buildActionUrl(action, operatingSystem)).toBe(expectedUrl);
});
