import {getDistanceM} from '@utils/geo';

import {listNumberedStreets, locateAddress} from '../../../dev/sample/generator/addresses';
import {readStreets} from '../../../dev/sample/generator/streets';

const streets = listNumberedStreets(readStreets());
const getPosition = address => locateAddress(streets, address).position;

it('locates Corrientes 348 between 25 de Mayo and Reconquista', () => {
  const expectedPosition = {lat: -34.6032, lon: -58.372};

  expect(getDistanceM(getPosition('Avenida Corrientes 348'), expectedPosition)).toBeLessThan(30);
});

it('locates the even numbers of Corrientes on its south side', () => {
  expect(getPosition('Avenida Corrientes 348').lat).toBeLessThan(
    getPosition('Avenida Corrientes 349').lat,
  );
});

it('has strictly ascending house numbers along every street', () => {
  const unorderedStreets = streets.filter(({houseNumbers}) =>
    houseNumbers.some((houseNumber, index) => houseNumber <= houseNumbers[index - 1]),
  );

  expect(unorderedStreets.map(street => street.name)).toEqual([]);
});

it('names an address that is beyond the end of its street', () => {
  expect(() => getPosition('Florida 5000')).toThrow('address "Florida 5000" is on no street');
});
