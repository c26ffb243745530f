import { App } from '../../App';
import type { Tablet, TabletOptions } from './createTablet';
import { renderOnTablet } from './renderOnTablet';

/** Pass a tablet from `createTablet` to arrange the server or the services before launch. */
export function renderApp(source: Tablet | TabletOptions = {}) {
  return renderOnTablet(source, (services, runtime) => (
    <App services={services} sessionRuntime={runtime} />
  ));
}
