const PLACEHOLDERS = ['{z}', '{x}', '{y}'];

/** Both systems block plain HTTP in a release build, so such a server would give an empty map. */
export function findTileUrlProblem(urlTemplate: string): 'urlNotHttps' | 'urlPlaceholders' | null {
  if (!/^https:\/\/[^\s/]+\/\S+$/.test(urlTemplate)) return 'urlNotHttps';
  const placeholders: string[] = urlTemplate.match(/\{[^}]*\}/g) ?? [];
  const isValid =
    PLACEHOLDERS.every((name) => placeholders.includes(name)) &&
    placeholders.every((name) => PLACEHOLDERS.includes(name));
  return isValid ? null : 'urlPlaceholders';
}
