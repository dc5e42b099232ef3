import { FIXTURE_FEATURES } from '@/dev/feed/countyState';
import { listTowns, selectTown } from './towns';

const towns = listTowns(FIXTURE_FEATURES);

test('towns run north to south', () => {
  expect(towns.map(({ name }) => name)).toEqual([
    'Ormond-by-the-Sea',
    'Ormond Beach',
    'Daytona Beach',
    'Daytona Beach Shores',
    'Wilbur-by-the-Sea',
    'Ponce Inlet',
    'New Smyrna Beach',
    'Bethune Beach',
  ]);
});

test('the point of a town is that of its median feature', () => {
  const features = [29.5, 29.1, 29.2].map((lat) => ({ town: 'Seabreeze', lat, lon: -81 }));
  expect(listTowns(features)).toEqual([{ name: 'Seabreeze', lat: 29.2, lon: -81 }]);
});

test('the saved town is selected', () => {
  expect(selectTown(towns, 'Ponce Inlet').name).toBe('Ponce Inlet');
});

test.each([undefined, 'Unlisted Town'])(
  'a saved town of %s selects the most central one',
  (name) => {
    expect(selectTown(towns, name).name).toBe('Daytona Beach Shores');
  },
);
