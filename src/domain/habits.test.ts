import { groupDoneDates, habitFormSchema } from './habits';

const parseName = (name: string) => habitFormSchema.safeParse({ name, type: 'build' });

test('a name is trimmed and may have 60 code points', () => {
  expect(parseName(` ${'🙂'.repeat(60)} `).data?.name).toBe('🙂'.repeat(60));
});

test.each([
  ['  ', 'Give your habit a name.'],
  ['🙂'.repeat(61), 'That’s 1 over the limit of 60 characters.'],
])('refuses the name "%s"', (name, expectedMessage) => {
  expect(parseName(name).error?.issues[0]?.message).toBe(expectedMessage);
});

test('groups the done dates by habit and omits logs with done false', () => {
  const doneDates = groupDoneDates([
    { habitId: 'a', localDate: '2026-03-09', done: true },
    { habitId: 'b', localDate: '2026-03-09', done: false },
    { habitId: 'a', localDate: '2026-03-10', done: true },
  ]);

  expect([...doneDates]).toEqual([['a', ['2026-03-09', '2026-03-10']]]);
});
