import path from 'node:path';

const FORBIDDEN_DIRECTORIES = ['dev', '__tests__', 'benchmarks', 'scripts'];

/** The `sources` of a bundle's source map that are development files, relative to the project. */
export function findForbiddenSources(sources: string[], projectDirectory: string): string[] {
  return sources
    .map((source) => path.relative(projectDirectory, path.resolve(projectDirectory, source)))
    .filter((source) =>
      FORBIDDEN_DIRECTORIES.some((directory) => source.startsWith(directory + path.sep)),
    );
}
