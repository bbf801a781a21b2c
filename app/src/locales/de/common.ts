import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'B2B Ordering',
  add: 'Hinzufügen',
  delete: 'Löschen',
  done: 'Fertig',
  retry: 'Erneut versuchen',
  save: 'Speichern',
  all: 'Alle',
  orderStates: {
    pending_approval: 'Wartet auf Freigabe',
    rejected: 'Abgelehnt',
    submitted: 'Übermittelt',
    confirmed: 'Bestätigt',
    shipped: 'Versandt',
    delivered: 'Geliefert',
    cancelled: 'Storniert',
  },
  stockStates: { in_stock: 'Auf Lager', low: 'Knapp', out: 'Nicht vorrätig' },
  roles: { admin: 'Admin', buyer: 'Einkäufer', staff: 'Mitarbeiter' },
};
