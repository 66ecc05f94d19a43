/** The seeded people that the switcher signs in as. All live in Austin. */
export const LOGINS = {
  member: { id: 'maya', name: 'Maya Okafor', label: 'Member' },
  entertainer: { id: 'nova', name: 'Nova Reyes', label: 'Entertainer' },
  promoter: { id: 'juno', name: 'Juno Vale', label: 'Promoter' },
  doorStaff: { id: 'theo', name: 'Theo Brandt', label: 'Door staff' },
  admin: { id: 'ada', name: 'Ada Lindqvist', label: 'Support agent' },
} as const;
