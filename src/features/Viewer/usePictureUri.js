import { useEffect, useState } from 'react';
import { useDevice } from '../../context/ServicesContext';

/** An address at which expo-image can read these bytes, for as long as they are shown. */
export function usePictureUri(bytes, mime) {
  const device = useDevice();
  const [uri, setUri] = useState();
  useEffect(() => {
    if (!bytes) return undefined;
    const copy = device.lend({ bytes, name: 'picture', mime });
    setUri(copy.uri);
    return copy.release;
  }, [device, bytes, mime]);
  return uri;
}
