/** Abbreviates the road type as signs do, which leaves the room to the name itself. */
export function shortenRoadName(name: string): string {
  return name.replace(/^Avenida /, 'Av. ').replace(/^Autopista /, 'Au. ');
}
