/** Matches an accessible name, which may continue with details after a comma. */
export function buildNamePattern(name) {
  const escapedName = name.replace(/[$()*+.?[\\\]^{|}/]/g, '\\$&');
  return new RegExp(`^${escapedName}(,|$)`);
}
