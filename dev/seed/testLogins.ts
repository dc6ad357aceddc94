export const TEST_PASSWORD = 'peaberry';

export const TEST_LOGINS = [
  { handle: 'maya', displayName: 'Maya Okafor', description: 'months of brews, three open bags' },
  { handle: 'curator', displayName: 'Ines Duarte', description: 'curator, with open reports' },
  { handle: 'newcomer', displayName: 'Sam Lindqvist', description: 'empty logbook' },
];

export function getTestEmail(handle: string): string {
  return `${handle}@peaberry.test`;
}
