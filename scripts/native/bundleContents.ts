import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'benchmarks', 'scripts'];

/** Returns those `sourcePaths` that must not ship, relative to `projectDirectory`. */
export function findDevelopmentSources(sourcePaths: string[], projectDirectory: string): string[] {
  return sourcePaths
    .map(sourcePath => path.relative(projectDirectory, path.resolve(projectDirectory, sourcePath)))
    .filter(relativePath => {
      const [topDirectory = ''] = relativePath.split(path.sep);
      if (topDirectory === 'src') return /\.test\.tsx?$/.test(relativePath);
      return DEVELOPMENT_DIRECTORIES.includes(topDirectory);
    });
}
