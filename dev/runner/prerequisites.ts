import { existsSync } from 'node:fs';

import { PYTHON_PATH } from '../paths';
import { isPortFree } from '../ports';

export function checkServerPackages(): void {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error('The server packages are missing: run `poetry -C server install`.');
  }
}

/** Returns the port in the environment variable `variableName`, or `defaultPort`, if it is free. */
export async function getFreePort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] || defaultPort);
  if (!(await isPortFree(port))) {
    throw new Error(`Port ${port} is not available: free it, or set ${variableName} to another.`);
  }
  return port;
}
