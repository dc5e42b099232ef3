import { array, assert, constantFrom, nat, property, webUrl } from 'fast-check';
import { buildCamera } from '@/dev/testing/builders';
import { buildSnapshotUrl, sortCamerasByTown } from './cameras';

const TOWN_NAMES = ['Ormond Beach', 'Daytona Beach', 'Ponce Inlet'];

const buildCameras = (towns: string[]) =>
  towns.map((town, index) => buildCamera({ id: String(index), town }));
const sortTowns = (towns: string[]) =>
  sortCamerasByTown(buildCameras(towns), TOWN_NAMES).map(({ town }) => town);

describe('sortCamerasByTown', () => {
  test('a camera of an unlisted town comes last', () => {
    expect(sortTowns(['Edgewater', 'Ponce Inlet'])).toEqual(['Ponce Inlet', 'Edgewater']);
  });

  test('the case of a town name is ignored', () => {
    expect(sortTowns(['Ponce Inlet', 'ORMOND BEACH'])).toEqual(['ORMOND BEACH', 'Ponce Inlet']);
  });

  test('cameras are grouped in town order and keep their order within a town', () => {
    assert(
      property(array(constantFrom(...TOWN_NAMES)).map(buildCameras), (cameras) => {
        const expectedCameras = TOWN_NAMES.flatMap((name) =>
          cameras.filter(({ town }) => town === name),
        );
        expect(sortCamerasByTown(cameras, TOWN_NAMES)).toEqual(expectedCameras);
      }),
    );
  });
});

test('buildSnapshotUrl appends the timestamp to the existing query parameters', () => {
  assert(
    property(
      webUrl({ withQueryParameters: true, withFragments: true }),
      nat(),
      (url, timestampMs) => {
        const expectedParameters = [...new URL(url).searchParams, ['_', String(timestampMs)]];
        expect([...new URL(buildSnapshotUrl(url, timestampMs)).searchParams]).toEqual(
          expectedParameters,
        );
      },
    ),
  );
});
