export const demoFleet = [
  {
    vendor: 'Sample Roadlines',
    trucks: [
      ['MH 12 AB 1234', '32 ft multi-axle', 18_000],
      ['MH 14 CD 5678', '32 ft multi-axle', 18_000],
      ['MH 31 FC 2210', '12-tyre', 25_000],
      ['GJ 15 AT 7702', '22 ft', 10_000],
      ['MH 04 KF 9031', '22 ft', 10_000],
    ],
  },
  {
    vendor: 'Example Carriers',
    trucks: [
      ['KA 01 MX 1234', '32 ft multi-axle', 21_000],
      ['TS 09 UB 4471', '32 ft multi-axle', 18_000],
      ['GJ 05 T 1234', '22 ft', 9000],
      ['TN 70 AK 3358', '12-tyre', 25_000],
    ],
  },
  {
    vendor: 'Demo Freight Movers',
    trucks: [
      ['DL 1 GC 482', '32 ft multi-axle', 20_000],
      ['RJ 14 GN 6615', '22 ft', 9500],
      ['CG 04 NB 1907', '12-tyre', 25_000],
    ],
  },
] as const;

const lane = (
  origin: string,
  destination: string,
  material: string,
  weightKg: number,
  vehicleType: string,
  ratePerTon: number,
) => ({
  request: { origin, destination, material, weightKg, vehicleType },
  ratePerTon,
});

export const demoLanes = [
  lane('Pune', 'Hyderabad', 'Steel coils', 14_500, '32 ft multi-axle', 2150),
  lane('Surat', 'Jaipur', 'Yarn cartons', 6200, '22 ft', 3900),
  lane('Nagpur', 'Kochi', 'Cement bags', 24_000, '12-tyre', 3100),
  lane('Hosur', 'Indore', 'Tyres', 17_000, '32 ft multi-axle', 3400),
  lane('Vapi', 'Ludhiana', 'Paper reels', 8800, '22 ft', 4600),
];
