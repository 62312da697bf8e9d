import { fileURLToPath } from 'node:url';

// This file and the built bundle both lie one folder below the server's root.
export const MIGRATIONS_DIR: string = fileURLToPath(new URL('../migrations', import.meta.url));
