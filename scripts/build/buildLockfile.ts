import path from 'node:path';

interface LockedPackage {
  dependencies?: Record<string, string>;
  optionalDependencies?: Record<string, string>;
  peerDependencies?: Record<string, string>;
  peerDependenciesMeta?: Record<string, { optional?: boolean }>;
}

interface Lockfile {
  lockfileVersion: number;
  /** Keyed by each package's directory, relative to the lockfile. */
  packages: Record<string, LockedPackage>;
}

function listDependencyNames(lockedPackage: LockedPackage): string[] {
  const { dependencies, optionalDependencies, peerDependencies = {}, peerDependenciesMeta } = lockedPackage;
  const requiredPeers = Object.keys(peerDependencies).filter(
    (name) => !peerDependenciesMeta?.[name]?.optional,
  );
  return [...Object.keys({ ...dependencies, ...optionalDependencies }), ...requiredPeers];
}

/** Returns the directory in which Node finds the package `name` from `directory`. */
function resolvePackage(lockfile: Lockfile, directory: string, name: string): string | undefined {
  const candidate = path.posix.join(directory, 'node_modules', name);
  if (candidate in lockfile.packages) return candidate;
  return directory === '.' ? undefined : resolvePackage(lockfile, path.posix.dirname(directory), name);
}

/**
 * Returns the part of the root lockfile that `workspace` needs, as a lockfile of its own. A deploy uploads
 * only that directory, and without a lockfile it installs versions that no test has run.
 */
export function buildLockfile(rootLockfile: Lockfile, workspace: string): Lockfile {
  const packages: Lockfile['packages'] = {};
  // A `Set` also iterates over the entries that are added during the loop.
  const directories = new Set([workspace]);
  for (const directory of directories) {
    const lockedPackage = rootLockfile.packages[directory] ?? {};
    const outputDirectory = directory.replace(new RegExp(`^${workspace}(/|$)`), '');
    if (outputDirectory in packages) {
      throw new Error(`${workspace} needs two versions of ${outputDirectory}. Run npm dedupe.`);
    }
    packages[outputDirectory] = lockedPackage;
    for (const name of listDependencyNames(lockedPackage)) {
      const dependencyDirectory = resolvePackage(rootLockfile, directory, name);
      if (dependencyDirectory) directories.add(dependencyDirectory);
    }
  }
  return { lockfileVersion: rootLockfile.lockfileVersion, packages };
}
