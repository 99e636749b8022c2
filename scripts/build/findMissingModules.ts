import { isBuiltin } from 'node:module';

/** Matches the argument of each call that loads or locates a module by a literal name at run time. */
const MODULE_REFERENCE_PATTERN = /\b(?:require|require\.resolve|import)\("([^"]+)"\)/g;

function getPackageName(specifier: string): string {
  return specifier.split('/', specifier.startsWith('@') ? 2 : 1).join('/');
}

/** Returns the modules that `code` needs at run time and that neither Node nor `packageNames` provide. */
export function findMissingModules(code: string, packageNames: string[]): string[] {
  const specifiers = new Set(
    [...code.matchAll(MODULE_REFERENCE_PATTERN)].map(([, specifier = '']) => specifier),
  );
  return [...specifiers].filter(
    (specifier) => !isBuiltin(specifier) && !packageNames.includes(getPackageName(specifier)),
  );
}
