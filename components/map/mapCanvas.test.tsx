import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import Supercluster from 'supercluster';
import { Icon } from '@/components/ui/Icon';
import { getButtonLabels, pressButton, pressControl } from '@/dev/testing/interactions';
import { advanceTime, advanceToNextPoll } from '@/dev/testing/launchApp';
import {
  completeCameraMove,
  emitMapReady,
  getNativeMap,
  launchMap,
  panToFeature,
  pressMarker,
} from '@/dev/testing/launchMap';
import { createTestDevice } from '@/dev/testing/testDevice';
import { saveSettings } from '@/lib/stores/settingsStore';

const getMarkers = () => screen.UNSAFE_queryAllByType(Marker);
const getMarker = (name) =>
  getMarkers().find(({ props }) => props.accessibilityLabel.startsWith(name));
const getClusterLabels = () => getButtonLabels(/^\d+ places: /);

describe('at county zoom', () => {
  test('a fresh install shows markers for all five types', async () => {
    await launchMap();
    const icons = getMarkers().flatMap((marker) => marker.findAllByType(Icon));
    expect(icons.map(({ props }) => props.name)).toEqual(
      expect.arrayContaining(['car', 'park', 'walk', 'lifeguard', 'restroom']),
    );
  });

  test('the markers account for every feature', async () => {
    const { feed } = await launchMap();
    const counts = getMarkers().map(({ props }) =>
      Number(props.accessibilityLabel.match(/^(\d+) places/)?.[1] ?? 1),
    );
    expect(counts.reduce((total, count) => total + count)).toBe(feed.county.features.length);
  });

  test('a press on a cluster splits it', async () => {
    await launchMap();
    const [label] = getClusterLabels();
    await pressMarker(label);
    await completeCameraMove();
    expect(getClusterLabels()).not.toContain(label);
    expect(getMarkers().length).toBeGreaterThan(1);
  });

  test('one press on a type chip leaves only that type', async () => {
    await launchMap();
    await pressControl('checkbox', 'Ramps, 27');
    const icons = getMarkers().flatMap((marker) => marker.findAllByType(Icon));
    expect(icons.map(({ props }) => props.name)).not.toContain('restroom');
    expect(getButtonLabels(/vehicle ramp/i)).toHaveLength(getMarkers().length);
  });
});

describe('a marker', () => {
  test('includes a restriction in its label', async () => {
    await launchMap();
    await panToFeature('NS-118');
    expect(getButtonLabels(/^3rd Ave/)).toEqual(['3rd Ave, Vehicle ramp, Open · 4x4 only']);
  });

  test('has its label as its title, which the native maps speak', async () => {
    await launchMap();
    await panToFeature('NS-118');
    expect(getMarker('3rd Ave').props.title).toBe('3rd Ave, Vehicle ramp, Open · 4x4 only');
  });

  test('becomes Unknown when its ramp leaves the status feed', async () => {
    const { feed } = await launchMap();
    await panToFeature('NS-118');
    feed.county.removeStatus('NS-118');
    await advanceToNextPoll();
    expect(getButtonLabels(/^3rd Ave/)).toEqual(['3rd Ave, Vehicle ramp, Unknown']);
  });

  test('stops tracking view changes after layout', async () => {
    await launchMap();
    fireEvent(getMarkers()[0].findAllByProps({ collapsable: false })[0], 'layout');
    expect(getMarkers()[0].props.tracksViewChanges).toBe(false);
  });

  test('tracks view changes again when its status changes', async () => {
    const { feed } = await launchMap();
    await panToFeature('NS-118');
    fireEvent(getMarker('3rd Ave').findAllByProps({ collapsable: false })[0], 'layout');
    feed.county.setStatus('NS-118', 'closed');
    await advanceToNextPoll();
    expect(getMarker('3rd Ave').props.tracksViewChanges).toBe(true);
  });
});

describe('render budget', () => {
  async function launchWithSpies() {
    const device = await launchMap();
    await panToFeature('NS-110');
    expect(getMarkers().length).toBeGreaterThan(1);
    const renderMarker = jest.spyOn(Marker.prototype, 'render').mockClear();
    const loadIndex = jest.spyOn(Supercluster.prototype, 'load').mockClear();
    return { ...device, renderMarker, loadIndex };
  }

  test('a poll that changes nothing renders no marker', async () => {
    const { renderMarker } = await launchWithSpies();
    await advanceToNextPoll();
    expect(renderMarker).not.toHaveBeenCalled();
  });

  test('one status change renders one marker and rebuilds no cluster index', async () => {
    const { feed, renderMarker, loadIndex } = await launchWithSpies();
    feed.county.setStatus('NS-110', 'closed');
    await advanceToNextPoll();
    expect(renderMarker).toHaveBeenCalledTimes(1);
    expect(loadIndex).not.toHaveBeenCalled();
  });

  test('a new position renders no marker', async () => {
    const { location, renderMarker } = await launchWithSpies();
    act(() => location.setPosition({ lat: 29.033, lon: -80.909 }));
    await advanceTime(0);
    expect(renderMarker).not.toHaveBeenCalled();
  });

  test('a filter change rebuilds the cluster index once', async () => {
    const { loadIndex } = await launchWithSpies();
    await pressControl('checkbox', /^Ramps/);
    expect(loadIndex).toHaveBeenCalledTimes(1);
  });
});

describe('the native map', () => {
  test('follows the map type setting', async () => {
    await launchMap();
    await act(() => saveSettings({ mapType: 'satellite' }));
    expect(getNativeMap().props.mapType).toBe('hybrid');
  });

  test('is recreated at the same centre when the theme changes', async () => {
    await launchMap();
    await panToFeature('NS-110');
    const darkMap = getNativeMap();
    await act(() => saveSettings({ theme: 'light' }));
    expect(getNativeMap() === darkMap).toBe(false);
    expect(getNativeMap().props.userInterfaceStyle).toBe('light');
    expect(getNativeMap().props.initialRegion.latitude).toBe(29.03852);
  });

  test('keeps its camera across a visit to the list', async () => {
    await launchMap();
    await panToFeature('NS-118');
    await pressButton('Show list');
    await pressButton('Show map');
    await emitMapReady();
    expect(screen.getByRole('button', { name: /^3rd Ave, Vehicle ramp/ })).toBeOnTheScreen();
  });

  test.each([
    ['granted', true],
    ['undetermined', false],
  ])('with location %s, has showsUserLocation %s', async (location, expected) => {
    await launchMap(createTestDevice({ location }));
    expect(getNativeMap().props.showsUserLocation).toBe(expected);
  });

  test('does not repeat a move that a gesture made', async () => {
    await launchMap();
    await panToFeature('NS-110');
    expect(await completeCameraMove()).toBeUndefined();
  });

  test('moves without animation under Reduce Motion', async () => {
    await launchMap();
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);
    await pressButton('Near me');
    await completeCameraMove();
    expect(MapView.prototype.animateToRegion).toHaveBeenLastCalledWith(expect.anything(), 0);
  });
});
