import { useEffect, useState } from 'react';
import { findPosition, isLocationAllowed } from '../device/location';

/** Looks for the device's position while a form is filled in. `state` is "off", "looking", "found" or "unavailable". */
export function usePosition(startsWhenAllowed) {
  const [position, setPosition] = useState({ state: 'off' });
  const setWanted = (wanted) => setPosition({ state: wanted ? 'looking' : 'off' });

  useEffect(() => {
    if (startsWhenAllowed)
      isLocationAllowed().then(
        (allowed) => allowed && setWanted(true),
        () => {},
      );
  }, [startsWhenAllowed]);

  useEffect(() => {
    if (position.state !== 'looking') return;
    findPosition().then((found) =>
      setPosition((now) => (now === position ? { state: found ? 'found' : 'unavailable', found } : now)),
    );
  }, [position]);

  return { ...position, setWanted };
}
