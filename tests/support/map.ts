import { MapView, ShapeSource } from '@rnmapbox/maps';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { PIN_IMAGE } from '../../config/map';
import { useMapStore } from '../../contexts/mapStore';
import { addScreenOffset } from '../../services/map/mercator';

// These helpers drive the real @rnmapbox/maps components through the props and events of their native views.

function getNativeViews(type) {
  return screen.UNSAFE_root.findAll((node) => node.type === type);
}

export function getNativeMapView() {
  return getNativeViews('RNMBXMapView')[0];
}

async function sendMapEvent(propName, nativeEvent) {
  await act(async () => getNativeMapView().props[propName]({ nativeEvent }));
}

/** type is a key of Mapbox's EventTypes, such as DidFinishLoadingStyle or MapLoadingError. */
export function sendMapChange(type) {
  return sendMapEvent('onMapChange', { type, payload: '{}' });
}

/** Gives the map its first layout, after which it mounts its sources. */
export async function layOutMap({ loadsStyle = true } = {}) {
  // Jest's native views have no handle, which the library needs in order to send them commands.
  jest
    .spyOn(require('react-native/Libraries/ReactNative/RendererProxy'), 'findNodeHandle')
    .mockReturnValue(1);
  const mapView = await waitFor(() => screen.UNSAFE_getByType(MapView));
  await act(async () =>
    mapView.children[0].props.onLayout({ nativeEvent: { layout: { width: 320, height: 640 } } }),
  );
  if (loadsStyle) await sendMapChange('DidFinishLoadingStyle');
}

/** Returns the object that the app gave to a source. A new object makes the library serialise it again. */
export function getSourceShape(sourceId) {
  return screen.UNSAFE_getAllByType(ShapeSource).find(({ props }) => props.id === sourceId).props.shape;
}

/** sourceId is pins, clusters, circles, targetLine, overlays, position or searchMarker. */
export function getSourceFeatures(sourceId) {
  return JSON.parse(getNativeViews('RNMBXShapeSource').find(({ props }) => props.id === sourceId).props.shape)
    .features;
}

/** Returns one feature for each pin, with the properties waypointId, image and scale. */
export function getPins() {
  return getSourceFeatures('pins').filter(({ properties }) => properties.waypointId);
}

/** Returns the value that native code receives for a property of a layer. */
export function getLayerProperty(layerId, name) {
  const [layer] = screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && node.props.id === layerId,
  );
  return layer.props.reactStyle[name].stylevalue.value;
}

/** Returns where the app last told the native camera to go. */
export function getLastCameraStop() {
  const stop =
    NativeModules.RNMBXCameraModule.updateCameraStop.mock.calls.at(-1)?.[1] ??
    getNativeViews('RNMBXCamera')[0].props.defaultStop;
  const [lon, lat] = JSON.parse(stop.centerCoordinate).geometry.coordinates;
  return { center: { lat, lon }, zoom: stop.zoom };
}

export function sendCameraChange({ center, zoom }, isGestureActive = true) {
  const payload = { properties: { center: [center.lon, center.lat], zoom }, gestures: { isGestureActive } };
  return sendMapEvent('onCameraChanged', { payload: JSON.stringify(payload) });
}

/** propName is onPress or onLongPress. */
export function pressMap({ lat, lon }, propName = 'onPress') {
  const payload = { type: 'Feature', geometry: { type: 'Point', coordinates: [lon, lat] }, properties: {} };
  return sendMapEvent(propName, { payload: JSON.stringify(payload) });
}

export async function pressPin(waypointId) {
  const [lon, lat] = await waitFor(
    () => getPins().find(({ properties }) => properties.waypointId === waypointId).geometry.coordinates,
  );
  const { zoom } = useMapStore.getState().viewport.camera;
  await pressMap(addScreenOffset({ lat, lon }, { x: 0, y: -PIN_IMAGE.headHeight }, zoom));
}

export async function longPressLocationButton() {
  await act(async () => fireEvent(screen.getByRole('switch', { name: 'Follow my location' }), 'longPress'));
}
