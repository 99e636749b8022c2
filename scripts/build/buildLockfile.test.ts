import { buildLockfile } from './buildLockfile';

function listDirectories(packages) {
  return Object.keys(buildLockfile({ lockfileVersion: 3, packages }, 'functions').packages);
}

test('keeps the workspace’s transitive dependencies and no other package', () => {
  const packages = {
    functions: { dependencies: { sharp: '1' } },
    'node_modules/sharp': { optionalDependencies: { libvips: '1' } },
    'node_modules/libvips': {},
    'node_modules/react': {},
  };

  expect(listDirectories(packages)).toEqual(['', 'node_modules/sharp', 'node_modules/libvips']);
});

test('prefers a nested version to the top-level one', () => {
  const packages = {
    functions: { dependencies: { sharp: '1' } },
    'node_modules/sharp': { dependencies: { semver: '7' } },
    'node_modules/sharp/node_modules/semver': {},
    'node_modules/semver': {},
  };

  expect(listDirectories(packages)).toEqual([
    '',
    'node_modules/sharp',
    'node_modules/sharp/node_modules/semver',
  ]);
});

test('moves the workspace’s own packages to the top level', () => {
  const packages = { functions: { dependencies: { sharp: '1' } }, 'functions/node_modules/sharp': {} };

  expect(listDirectories(packages)).toEqual(['', 'node_modules/sharp']);
});

test('refuses two versions of a package that would share a directory', () => {
  const packages = {
    functions: { dependencies: { sharp: '1', semver: '6' } },
    'functions/node_modules/semver': {},
    'node_modules/sharp': { dependencies: { semver: '7' } },
    'node_modules/semver': {},
  };

  expect(() => listDirectories(packages)).toThrow('two versions of node_modules/semver');
});
