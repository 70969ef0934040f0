import { findForbiddenSources } from '../../scripts/iosBundle/findForbiddenSources';

it('reports a file from dev/', () => {
  const sources = ['/app/src/app/App.tsx', '/app/dev/fakeBilling.ts'];

  expect(findForbiddenSources(sources, '/app')).toEqual(['dev/fakeBilling.ts']);
});

it("accepts a library's own dev directory", () => {
  expect(findForbiddenSources(['/app/node_modules/library/dev/index.js'], '/app')).toEqual([]);
});

it('accepts a project that is itself inside a dev directory', () => {
  expect(findForbiddenSources(['/home/dev/app/index.js'], '/home/dev/app')).toEqual([]);
});
