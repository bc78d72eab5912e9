const ABBREVIATIONS: [RegExp, string][] = [
  [/^Avenida /, 'Av. '],
  [/^Autopista /, 'Au. '],
  [/\bPresidente /, 'Pte. '],
  [/\bGeneral /, 'Gral. '],
  [/\bCoronel /, 'Cnel. '],
  [/\bDoctor /, 'Dr. '],
];

/** Abbreviates the road type and titles as signs do, which leaves the room to the name itself. */
export function shortenRoadName(name: string): string {
  return ABBREVIATIONS.reduce(
    (shortName, [pattern, abbreviation]) => shortName.replace(pattern, abbreviation),
    name,
  );
}
