import { getRegionName, REGIONS, searchRegions } from './regions';

const searchCodes = query => searchRegions(query).map(region => region.code);

test('a region code has its English name', () => {
  expect(getRegionName('KR')).toBe('South Korea');
});

test.each(['ZZ', '419', ''])('the unnamed region %j reads as international', code => {
  expect(getRegionName(code)).toBe('International');
});

test('a blank query matches every region', () => {
  expect(searchRegions('  ')).toEqual(REGIONS);
});

test.each([
  ['zeal', 'NZ'],
  [' NEW  zealand ', 'NZ'],
  ["cote d'ivoire", 'CI'],
  ['Türk', 'TR'],
  ['england', 'GB'],
  ['usa', 'US'],
])('the query %j finds %s', (query, expectedCode) => {
  expect(searchCodes(query)).toContain(expectedCode);
});

test('a query matches only from the start of a word', () => {
  expect(searchCodes('oman')).toEqual(['OM']);
});
