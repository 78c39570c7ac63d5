import path from 'node:path';

/** npm runs scripts in the project root, and INIT_CWD is the caller's directory. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}
