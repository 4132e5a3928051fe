const searchable = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[\s_/.,'’-]/g, '');

/** Ignores case, accents and spacing, so that "são paulo" finds America/Sao_Paulo. */
export const matchingZones = (zones: readonly string[], query: string): string[] => {
  const wanted = searchable(query);
  return zones.filter((zone) => searchable(zone).includes(wanted));
};
