import { indexPlaces, type Place } from '@protocol/core/search';
import zones from '@vvo/tzdb/raw-time-zones.json';
import { cityMapping } from 'city-timezones';

// The lists are large: reach this module only through `import()`.

const cities = cityMapping.filter(({ timezone }) => timezone).sort((a, b) => b.pop - a.pop);

const people = new Map<string, number>();
cities.forEach(({ timezone, pop }) => people.set(timezone, (people.get(timezone) ?? 0) + pop));
const peopleIn = ({ name }: { name: string }): number => people.get(name) ?? 0;

const namedZones = [...zones]
  .sort((a, b) => peopleIn(b) - peopleIn(a))
  .map((zone): Place => ({
    name: zone.alternativeName,
    region: `${zone.countryName}: ${zone.mainCities.join(', ')}`,
    zone: zone.name,
    aliases: `${zone.abbreviation} standard daylight zone ${zone.group.join(' ')}`,
  }));

const namedCities = cities.map(({ city, province, country, timezone, state_ansi = '', iso3 }): Place => ({
  name: city,
  region: [province !== city && province, country].filter(Boolean).join(', '),
  zone: timezone,
  aliases: `${state_ansi} ${iso3}`,
}));

/** Finds zones by their common names, and cities by their own, their state's or their country's. */
export const searchPlaces = indexPlaces([...namedZones, ...namedCities]);
