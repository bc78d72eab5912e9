/** Drops a commemorative suffix: "Pasteur - AMIA" is "Pasteur". */
export function getShortStationName(name: string): string {
  return name.split(/\s+[-–]\s+|-(?=\S+ )/)[0];
}

/** Drops the generic word: "Línea Mitre" is "Mitre". "Premetro" is unchanged. */
export function getShortLineName(name: string): string {
  return name.replace(/^Línea /, '');
}
