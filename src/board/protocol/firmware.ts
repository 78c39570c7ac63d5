const LAST_RELEASE = { major: 2, minor: 7, patch: 2 };

/**
 * True for v1.x.y and v2.x.y up to the last release. The public list of releases is incomplete, so
 * an exact match would lock out boards that can no longer be updated.
 */
export function isKnownFirmware(firmware: string | null): boolean {
  const match = firmware?.match(/^v([12])\.(\d+)\.(\d+)$/);
  if (!match) return false;
  const [major, minor, patch] = match.slice(1).map(Number);
  if (major !== LAST_RELEASE.major) return major < LAST_RELEASE.major;
  if (minor !== LAST_RELEASE.minor) return minor < LAST_RELEASE.minor;
  return patch <= LAST_RELEASE.patch;
}
