import path from 'node:path';

// This code runs bundled in a folder of dist/node_modules, in a checkout and in an installed package alike.
const DIST = path.join(import.meta.dirname, '../..');

export const API_BUILD = path.join(DIST, 'api');
export const WEB_BUILD = path.join(DIST, 'web');
export const DATABASE_FILES = {
  migrations: path.join(DIST, '../prisma/migrations'),
  template: path.join(DIST, 'empty-database.tgz'),
};
