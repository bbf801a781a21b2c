import type { kit as english } from '../en/kit';

export const kit: typeof english = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  dismiss: 'Ausblenden',
  online: 'Online',
  offline: 'Offline',
  loading: 'Wird geladen',
  clearSearch: 'Suche löschen',
  clearDate: 'Datum löschen',
  showPassword: 'Passwort anzeigen',
  hidePassword: 'Passwort verbergen',
  choose: 'Auswählen…',
  find: 'Suchen',
  nothingFound: 'Keine Treffer. Versuchen Sie es mit weniger Buchstaben.',
  moreOptions: 'Tippen Sie, um die übrigen {{number}} zu finden.',
  increase: 'Erhöhen: {{label}}',
  decrease: 'Verringern: {{label}}',
  remove: 'Entfernen: {{label}}',
};
