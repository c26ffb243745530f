import { act, render } from '@testing-library/react-native';
import { AppearanceProvider } from '../../../src/context/AppearanceContext';
import { ServicesContext } from '../../../src/context/ServicesContext';
import { FakeKeyValueStore } from '../../fakes/FakeKeyValueStore';
import { flushPromises } from '../../support/flushPromises';

export const BERLIN = {
  latitude: 52.52,
  longitude: 13.405,
  accuracyMeters: 25,
};

export async function renderMap(map) {
  render(
    <ServicesContext value={{ keyValueStore: new FakeKeyValueStore() }}>
      <AppearanceProvider>{map}</AppearanceProvider>
    </ServicesContext>,
  );
  await act(flushPromises);
}
