export type ImprovableRating = 'occurrence' | 'detection';

interface RpnScenario {
  failureMode: string;
  severity: number;
  /** For each rating, an action that improves that rating and no other. */
  actions: Record<ImprovableRating, string>;
}

export const RPN_SCENARIOS: RpnScenario[] = [
  {
    failureMode: 'a leaking sterile pouch',
    severity: 9,
    actions: {
      occurrence: 'replaces the unstable heater that causes weak seals',
      detection: 'adds an automatic leak test after sealing',
    },
  },
  {
    failureMode: 'a porous weld on a seat frame',
    severity: 8,
    actions: {
      occurrence: 'adds a wash that removes the oil responsible for porosity',
      detection: 'replaces visual checks of finished welds with ultrasonic testing',
    },
  },
  {
    failureMode: 'an underfilled cereal box',
    severity: 5,
    actions: {
      occurrence: 'redesigns the hopper so that it clogs less often',
      detection: 'installs a checkweigher at the end of the line',
    },
  },
  {
    failureMode: 'a wrong item in a customer order',
    severity: 6,
    actions: {
      occurrence: 'moves look-alike items to separate aisles',
      detection: 'adds a barcode check of each picked order before dispatch',
    },
  },
  {
    failureMode: 'an open solder joint in a router',
    severity: 7,
    actions: {
      occurrence: 'redesigns the stencil so that each pad receives enough paste',
      detection: 'adds X-ray inspection of the soldered boards',
    },
  },
];
