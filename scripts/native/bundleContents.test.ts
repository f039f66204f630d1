import { findDevelopmentSources } from './bundleContents';

describe('findDevelopmentSources', () => {
  it.each(['dev/demo/demoAccounts.ts', 'test/fakes/platform.ts', 'src/domain/text.test.ts'])(
    'reports %s',
    relativePath => {
      expect(findDevelopmentSources([`/app/${relativePath}`], '/app')).toEqual([relativePath]);
    },
  );

  it('accepts a package with a directory named dev', () => {
    expect(findDevelopmentSources(['/app/node_modules/a/dev/index.js'], '/app')).toEqual([]);
  });

  it('accepts app source in a project that is itself under a directory named dev', () => {
    expect(findDevelopmentSources(['/dev/app/src/App.tsx'], '/dev/app')).toEqual([]);
  });
});
