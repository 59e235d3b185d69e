import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Provider, useSelector } from 'react-redux';
import { createServices } from '../services';

const ServicesContext = createContext();

export function ServicesProvider({ device, backend, children }) {
  const [services] = useState(() => createServices({ device, backend }));

  useEffect(() => {
    services.start();
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && services.account?.wake(),
    );
    return () => {
      subscription.remove();
      services.stop();
    };
  }, [services]);

  return (
    <ServicesContext value={services}>
      <Provider store={services.store}>{children}</Provider>
    </ServicesContext>
  );
}

export const useServices = () => useContext(ServicesContext);
export const useDevice = () => useServices().device;
export const usePreferences = () => useSelector((state) => state.preferences);
/** Whether the server answers. */
export const useOnline = () => useSelector((state) => state.session.online);

// A screen may render once more while it is taken down at sign-out, so these two keep their last value.

export function useAccount() {
  const services = useServices();
  return useState(services.account)[0];
}

export const useUser = () =>
  useSelector(
    (state) => state.session.user,
    (last, next) => !next || last === next,
  );
