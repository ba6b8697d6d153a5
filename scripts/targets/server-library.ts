/** The folder in dist/node_modules that holds the command and the only build of `src/lib`. */
export const SERVER_PACKAGE = 'qr-attendance-server';

/** The module there that stands for one of a route's imports, unless it is Next's to bundle. */
export function libraryFile(specifier: string): string | undefined {
  const isOurs = specifier.startsWith('@/lib/') || specifier === '@qr-attendance/rules';
  return isOurs ? specifier.replace(/^@\/?/, '').replaceAll('/', '.') : undefined;
}
