import { steps, type Spot } from './island';

/** Runs west from the town's southern edge. */
export const RAILWAY = steps(9).map((i): Spot => [-200 - 110 * i, -890]);

const sight = (
  name: string,
  subclass: string,
  spot: Spot,
  kind = subclass,
) => ({
  name,
  class: kind,
  subclass,
  spot,
});

export const SIGHTS = [
  sight('Quay Street Station', 'station', RAILWAY[0]!, 'railway'),
  sight('West End Halt', 'halt', RAILWAY.at(-1)!, 'railway'),
  sight('Pond Park', 'park', [470, -90]),
  sight('Clock Tower', 'attraction', [-190, 170]),
  sight('Old Mill', 'attraction', [190, 300]),
  sight('Island Hospital', 'hospital', [330, -540]),
  sight('Town Hall', 'townhall', [-330, 60]),
  sight('Curlew School', 'school', [-330, -180]),
  sight('Fishermen’s Chapel', 'place_of_worship', [-190, -420]),
  sight('Library', 'library', [190, 60]),
  sight('Harbour Museum', 'museum', [190, -780]),
];
